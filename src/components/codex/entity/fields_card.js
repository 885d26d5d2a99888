import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SIZES, SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Card} from '../../cells/card';
import {Touchable} from '../../controls/touchable';
import {joinDetails} from '../../formatting';
import {navigateTo} from '../../navigation';
import {useStore} from '../../store_context';
import {ActionRow} from '../action_row';
import {openEntity} from '../entity_row';

// A longer earlier value goes below the present one.
const MAX_INLINE_LENGTH = 24;
// Fits "Atmosphere" on one line.
const MIN_LABEL_WIDTH = 92;

const FieldRow = observer(function FieldRow({state, anchorId, onEdit}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const {fontScale} = useWindowDimensions();
  const {field, value, previousValue} = state;
  const text = world.formatValue(field, value);
  const previousText = world.formatValue(field, previousValue);
  const note =
    previousText !== '' &&
    previousText !== text &&
    t('world.values.previous', {text: previousText});
  const isLink = field.kind === 'entityRef' && Boolean(world.getEntity(value));
  const textColor = text ? 'text' : 'textSecondary';
  const shownText = text || t('world.values.empty');
  const isNoteInline =
    shownText.length + previousText.length < MAX_INLINE_LENGTH;
  return (
    <Touchable
      role={isLink ? 'link' : 'button'}
      feedback="fill"
      accessibilityLabel={joinDetails(`${field.label}: ${shownText}`, note)}
      style={styles.row}
      onPress={() => (isLink ? openEntity(value, anchorId) : onEdit(state))}>
      <AppText
        color="textSecondary"
        numberOfLines={3}
        style={[styles.label, {minWidth: MIN_LABEL_WIDTH * fontScale}]}>
        {field.label}
      </AppText>
      <View style={[styles.value, isNoteInline && styles.inline]}>
        <AppText color={isLink ? 'accent' : textColor} style={styles.text}>
          {shownText}
        </AppText>
        {note && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

/**
 * The fields of `entity` as of `anchorId`. A link opens its entity as of the
 * same point. Any other row calls `onEdit({field, change})`, with the change
 * that set the value, or null.
 */
export const FieldsCard = observer(function FieldsCard({
  entity,
  anchorId,
  onEdit,
}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const states = world.timeline.getState(entity, anchorId);
  const type = world.getType(entity);
  if (states.length === 0 && type.isFallback) {
    return null;
  }
  return (
    <Card>
      {states.map(state => (
        <FieldRow
          key={state.field.key}
          state={state}
          anchorId={anchorId}
          onEdit={onEdit}
        />
      ))}
      {states.length === 0 && (
        <ActionRow
          message={t('world.entity.noFields')}
          label={t('world.entity.addFields')}
          onPress={() => navigateTo('EntityType', {typeId: type.id})}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  label: {width: '28%', maxWidth: 140},
  value: {flex: 1, gap: SPACING.xxs},
  inline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  text: {flexShrink: 1},
});
