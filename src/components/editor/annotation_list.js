import {FlashList} from '@shopify/flash-list';
import Locate from 'lucide-react-native/icons/locate';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Divider} from '../cells/card';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {EmptyState} from '../feedback/empty_state';
import {Sheet} from '../sheets/sheet';
import {SheetScrollView} from '../sheets/sheet_scroll_view';
import {Quotation} from './quotation';

const MAX_SHORT_LIST_LENGTH = 8;
const LONG_LIST_HEIGHT = 560;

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
  const isLong = items.length > MAX_SHORT_LIST_LENGTH;
  const renderItem = ({item}) => (
    <>
      <Divider />
      {renderRow(item)}
    </>
  );
  return (
    <Sheet title={title} subtitle={subtitle} isFlush isScrollable={!isLong}>
      {items.length === 0 && (
        <EmptyState
          isInline
          icon={icon}
          title={t(`editor.${kind}.emptyTitle`)}
          message={t(`editor.${kind}.emptyMessage`)}
        />
      )}
      {isLong ? (
        <View style={styles.longList}>
          <FlashList
            data={items}
            renderItem={renderItem}
            renderScrollComponent={SheetScrollView}
          />
        </View>
      ) : (
        items.map((item, index) => (
          <Fragment key={index}>{renderItem({item})}</Fragment>
        ))
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  longList: {height: LONG_LIST_HEIGHT, flexShrink: 1},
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
