import Locate from 'lucide-react-native/icons/locate';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Divider} from '../cells/card';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {EmptyState} from '../feedback/empty_state';
import {Sheet} from '../sheets/sheet';
import {SheetRows} from '../sheets/sheet_rows';
import {Quotation} from './quotation';

/**
 * A comment or footnote in a list: `quote`, `text` and an optional `badge`.
 * `onLocate` shows it in the page; omit it for one that has no position.
 */
export function AnnotationRow({
  accessibilityLabel,
  quote,
  text,
  badge,
  isMuted,
  onPress,
  onLocate,
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        feedback="fill"
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
        style={styles.body}>
        {Boolean(quote) && (
          <Quotation text={quote} lineCount={1} isMuted={isMuted} />
        )}
        <View style={styles.line}>
          <AppText
            color={isMuted ? 'textSecondary' : 'text'}
            numberOfLines={4}
            style={styles.text}>
            {text}
          </AppText>
          {badge}
        </View>
      </Touchable>
      {onLocate && (
        <IconButton
          icon={Locate}
          label={t('editor.showInText', {text})}
          color="textSecondary"
          onPress={onLocate}
          style={styles.locate}
        />
      )}
    </View>
  );
}

/**
 * A sheet that lists `items` with `renderRow(item)`, or says that there are none.
 * `kind` is 'comment' or 'footnote', the key of its strings.
 */
export function AnnotationList({
  kind,
  icon,
  title,
  subtitle,
  items,
  renderRow,
}) {
  const {t} = useTranslation();
  const isEmpty = items.length === 0;
  const renderDividedRow = item => (
    <>
      <Divider />
      {renderRow(item)}
    </>
  );
  return (
    <Sheet title={title} subtitle={subtitle} isFlush isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          isInline
          icon={icon}
          title={t(`editor.${kind}.emptyTitle`)}
          message={t(`editor.${kind}.emptyMessage`)}
        />
      ) : (
        <SheetRows rows={items} renderRow={renderDividedRow} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  body: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flexShrink: 1},
  locate: {marginRight: SPACING.xs},
});
