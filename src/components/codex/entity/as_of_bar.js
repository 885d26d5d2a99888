import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../../theme';
import {Button} from '../../controls/button';
import {Chip} from '../../controls/chip';
import {IconButton} from '../../controls/icon_button';
import {SheetButtons} from '../../sheets/sheet';
import {useSheets} from '../../sheets/sheet_context';
import {useStore} from '../../store_context';
import {AnchorSheet} from '../anchor_sheet';
import {getAnchorOrdinals} from '../world_labels';

/**
 * Shows and chooses the point of the story that the page describes, and steps
 * through the changes of `entity`. A null `anchorId` is the start.
 */
export const AsOfBar = observer(function AsOfBar({entity, anchorId, onChange}) {
  const {t} = useTranslation();
  const {timeline} = useStore().project.world;
  const sheets = useSheets();
  const anchor = timeline.getAnchor(anchorId);
  const position = timeline.getPosition(anchorId);
  const changes = timeline.listChanges(entity);
  const previousChange = changes
    .filter(change => change.position < position)
    .pop();
  const nextChange = changes.find(change => change.position > position);

  function renderFooter(close) {
    const lastAnchor = timeline.anchors[timeline.anchors.length - 1];
    return (
      <SheetButtons>
        <Button
          variant="secondary"
          label={t('world.asOf.startOption')}
          onPress={() => close(null)}
        />
        <Button
          variant="secondary"
          label={t('world.asOf.latestOption')}
          onPress={() => close(lastAnchor?.id ?? null)}
        />
      </SheetButtons>
    );
  }

  async function chooseAnchor() {
    const chosenId = await sheets.open(AnchorSheet, {
      title: t('world.asOf.title'),
      entity,
      selectedId: anchorId,
      renderFooter,
    });
    if (chosenId !== undefined) {
      onChange(chosenId);
    }
  }

  return (
    <View style={styles.bar}>
      <Chip
        tone="accent"
        icon={Clock}
        trailingIcon={ChevronDown}
        label={
          anchor
            ? t('world.asOf.anchor', {
                anchor: getAnchorOrdinals(anchor).join(', '),
              })
            : t('world.asOf.start')
        }
        onPress={chooseAnchor}
      />
      {changes.length > 0 && (
        <View style={styles.steps}>
          <IconButton
            icon={StepBack}
            size={SIZES.iconMedium}
            color="accent"
            label={t('world.asOf.previous')}
            isDisabled={!anchor}
            onPress={() => onChange(previousChange?.anchorId ?? null)}
          />
          <IconButton
            icon={StepForward}
            size={SIZES.iconMedium}
            color="accent"
            label={t('world.asOf.next')}
            isDisabled={!nextChange}
            onPress={() => onChange(nextChange.anchorId)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    marginBottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  steps: {flexDirection: 'row'},
});
