import Pencil from 'lucide-react-native/icons/pencil';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Card} from '../../cells/card';
import {IconButton} from '../../controls/icon_button';
import {Touchable} from '../../controls/touchable';
import {useStore} from '../../store_context';
import {formatAnchor, formatChange, formatStateSummary} from '../world_labels';
import {SectionHeading} from './section_heading';

const DOT_SIZE = 10;

function TimelineRow({title, summary, isPast, isLast, onPress, accessory}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable style={styles.body} onPress={onPress}>
        <View style={styles.rail}>
          <View style={[styles.dot, isPast && styles.pastDot]} />
          {!isLast && <View style={styles.line} />}
        </View>
        <View style={[styles.texts, !isLast && styles.spaced]}>
          <AppText variant="bodyMedium" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {summary}
          </AppText>
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

/**
 * The changes of `entity` in series order; those up to `anchorId` are filled.
 * A row calls `onSelect(anchorId)`. `onEdit` gets a change, or undefined for a new one.
 */
export const ChangesSection = observer(function ChangesSection({
  entity,
  anchorId,
  onSelect,
  onEdit,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {world} = useStore().project;
  const {timeline} = world;
  const changes = timeline.listChanges(entity);

  function renderChange(change, index) {
    const anchor = formatAnchor(timeline.getAnchor(change.anchorId));
    return (
      <TimelineRow
        key={change.id}
        title={anchor}
        summary={formatChange(world, entity, change.values)}
        isPast={change.position <= timeline.getPosition(anchorId)}
        isLast={index === changes.length - 1}
        onPress={() => onSelect(change.anchorId)}
        accessory={
          <IconButton
            icon={Pencil}
            size={SIZES.iconSmall}
            color="textSecondary"
            label={t('world.changes.editAt', {anchor})}
            onPress={() => onEdit(change)}
          />
        }
      />
    );
  }

  return (
    <View>
      <SectionHeading
        title={t('world.changes.title')}
        addLabel={t('world.changes.add')}
        isDisabled={world.getFields(entity).length === 0}
        onAdd={() => onEdit(undefined)}
      />
      {changes.length === 0 ? (
        <Card isPadded>
          <AppText color="textSecondary">{t('world.changes.help')}</AppText>
        </Card>
      ) : (
        <Card isPadded style={styles.card}>
          <TimelineRow
            title={t('world.changes.start')}
            summary={
              formatStateSummary(world, entity, null) ||
              t('world.changes.noValues')
            }
            isPast
            onPress={() => onSelect(null)}
          />
          {changes.map(renderChange)}
        </Card>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {paddingRight: 0, paddingTop: 14, paddingBottom: SPACING.sm},
  row: {flexDirection: 'row'},
  body: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  rail: {width: DOT_SIZE, paddingTop: 5, alignItems: 'center'},
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  pastDot: {borderColor: colors.accent, backgroundColor: colors.accent},
  line: {flex: 1, width: 2, marginTop: 5, backgroundColor: colors.border},
  texts: {flex: 1},
  spaced: {paddingBottom: SPACING.md},
}));
