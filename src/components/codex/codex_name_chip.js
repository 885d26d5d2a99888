import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../controls/chip';
import {joinDetails} from '../formatting';
import {useStore} from '../store_context';
import {openEntity} from './entity_row';
import {getTypeIcon} from './type_icons';
import {formatStateSummary} from './world_labels';

/**
 * Returns the entity whose name the caret of `buffer` touches, or undefined.
 * The calling observer re-renders only when that entity changes.
 */
export function useCaretEntity(buffer) {
  const {world} = useStore().project;
  const entityId = useMemo(
    () => computed(() => world.mentions.findEntityIdAtCaret(buffer)),
    [world, buffer],
  ).get();
  return entityId && world.getEntity(entityId);
}

/** Previews `entity` as of the scene `sceneId`, and opens its page as of that scene. */
export const CodexNameChip = observer(function CodexNameChip({
  entity,
  sceneId,
}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const label = joinDetails(
    entity.name,
    formatStateSummary(world, entity, sceneId),
  );
  return (
    <Chip
      tone="accent"
      icon={getTypeIcon(world.getType(entity))}
      trailingIcon={ChevronRight}
      label={label}
      accessibilityLabel={t('world.openInCodex', {label})}
      onPress={() => openEntity(entity.id, sceneId)}
    />
  );
});
