import {View} from 'react-native';

import {createThemedStyles, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {formatNumber} from '../formatting';
import {SheetRows} from '../sheets/sheet_rows';

const formatCell = cell =>
  typeof cell === 'number' ? formatNumber(cell) : cell;

function TableRow({columns, texts, accessibilityLabel, ...textProps}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={styles.row}>
      {columns.map((column, index) => (
        <AppText
          key={column.title}
          style={column.isNumeric ? styles.numberCell : styles.textCell}
          {...textProps}>
          {texts[index]}
        </AppText>
      ))}
    </View>
  );
}

/** A table result, under fixed column titles. A screen reader hears each cell with its title. */
export function ResultTable({columns, rows}) {
  const titles = columns.map(column => column.title);

  function renderRow(cells) {
    const texts = cells.map(formatCell);
    const label = texts
      .map((text, index) => `${titles[index]}: ${text}`)
      .join(', ');
    return (
      <TableRow columns={columns} texts={texts} accessibilityLabel={label} />
    );
  }

  return (
    <>
      <TableRow
        columns={columns}
        texts={titles}
        variant="captionStrong"
        color="textSecondary"
        numberOfLines={2}
      />
      <SheetRows rows={rows} renderRow={renderRow} />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: SIZES.border,
    borderBottomColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  textCell: {flex: 2},
  numberCell: {flex: 1, textAlign: 'right', fontVariant: ['tabular-nums']},
}));
