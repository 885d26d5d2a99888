import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import {memo} from 'react';
import {View} from 'react-native';

import {findMatches, foldText} from '../../editor/text_search';
import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {useServices} from '../store_context';
import {formatShortcut} from './format_shortcut';

const ICON_SIZE = 20;

function renderTitle(title, query) {
  const [match] = findMatches(foldText(title), foldText(query));
  if (!match) {
    return title;
  }
  return (
    <>
      {title.slice(0, match.start)}
      <AppText variant="bodyStrong">
        {title.slice(match.start, match.end)}
      </AppText>
      {title.slice(match.end)}
    </>
  );
}

/** One row of usePaletteRows, under its section's title. `query` is shown in bold. */
export const PaletteRow = memo(function PaletteRowView({
  row,
  query,
  isSelected,
  hasShortcut,
  onPress,
}) {
  const styles = useStyles();
  const {keyCommands} = useServices();
  const {title, detail, icon, shortcut, sectionTitle} = row;
  return (
    <View>
      {Boolean(sectionTitle) && (
        <AppText
          role="heading"
          variant="sectionLabel"
          color="textSecondary"
          style={styles.section}>
          {sectionTitle}
        </AppText>
      )}
      <Touchable
        feedback="fill"
        accessibilityLabel={detail ? `${title}, ${detail}` : title}
        accessibilityState={{selected: isSelected}}
        aria-current={isSelected}
        onPress={() => onPress(row)}
        style={[styles.row, isSelected && styles.selected]}>
        <Icon
          icon={icon}
          size={ICON_SIZE}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <View style={styles.texts}>
          <AppText numberOfLines={1}>
            {row.isFallback ? title : renderTitle(title, query)}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
        {hasShortcut && shortcut && (
          <AppText variant="small" color="textSecondary">
            {formatShortcut(shortcut, keyCommands)}
          </AppText>
        )}
        {isSelected && (
          <Icon icon={CornerDownLeft} size={SIZES.iconSmall} color="accent" />
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  section: {
    paddingHorizontal: 10,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  row: {
    minHeight: SIZES.row,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  selected: {backgroundColor: colors.accentBackground},
  texts: {flex: 1},
}));
