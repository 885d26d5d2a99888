import Focus from 'lucide-react-native/icons/focus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../theme';
import {Card} from '../../cells/card';
import {IconButton} from '../../controls/icon_button';
import {joinDetails} from '../../formatting';
import {useStore} from '../../store_context';
import {EntityRow, openEntity} from '../entity_row';

const MAX_WIDTH = 400;

/** The height that the card covers at the bottom of the map. */
export const SELECTION_CARD_HEIGHT = 68;

/** Floats over the map for the selected `entity`: opens it, or shows only its neighbours. */
export const SelectionCard = observer(function SelectionCard({
  entity,
  isCenter,
  onToggleCenter,
}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const count = world.relationships.listFor(entity.id).length;
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <EntityRow
          entity={entity}
          titleLineCount={1}
          subtitle={joinDetails(
            world.getType(entity).name,
            t('world.map.relationshipCount', {count}),
          )}
          accessibilityLabel={t('world.map.openEntity', {name: entity.name})}
          accessory={
            <IconButton
              icon={Focus}
              label={t('world.map.neighbours')}
              isActive={isCenter}
              style={styles.button}
              onPress={onToggleCenter}
            />
          }
          onPress={() => openEntity(entity.id)}
        />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    bottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: {width: '100%', maxWidth: MAX_WIDTH},
  button: {marginHorizontal: SPACING.sm},
});
