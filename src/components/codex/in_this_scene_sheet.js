import Users from 'lucide-react-native/icons/users';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {Chip} from '../controls/chip';
import {EmptyState} from '../feedback/empty_state';
import {Sheet} from '../sheets/sheet';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {EntityRow, openEntity} from './entity_row';
import {useCreateEntity} from './use_create_entity';
import {formatStateSummary, getAnchorOrdinals} from './world_labels';

const InThisSceneSheet = observer(function InThisSceneSheet({
  scene,
  text,
  close,
}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const createEntity = useCreateEntity();
  const cast = world.mentions.listCast(scene, text);

  function renderAppearance({entityId, isPov}) {
    const entity = world.getEntity(entityId);
    return (
      <EntityRow
        key={entityId}
        entity={entity}
        subtitle={
          formatStateSummary(world, entity, scene.id) ||
          world.getType(entity).name
        }
        trailing={
          isPov && <Chip isSmall label={t('world.appearances.pointOfView')} />
        }
        onPress={() => {
          close();
          openEntity(entityId, scene.id);
        }}
      />
    );
  }

  return (
    <Sheet
      title={t('world.inThisScene.title')}
      subtitle={t('world.asOf.anchor', {
        anchor: getAnchorOrdinals(scene).join(', '),
      })}
      isFlush
      footer={
        <Button
          variant="secondary"
          label={t('world.inThisScene.add')}
          onPress={() => createEntity(undefined, {shouldOpen: false})}
        />
      }>
      {cast.map(renderAppearance)}
      {cast.length === 0 && (
        <EmptyState
          isInline
          icon={Users}
          title={t('world.inThisScene.emptyTitle')}
          message={t('world.inThisScene.emptyMessage')}
        />
      )}
    </Sheet>
  );
});

/** Returns `showInThisScene(sceneId)`, which lists the entities of a scene as they are in it. */
export function useInThisSceneSheet() {
  const store = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();
  return sceneId =>
    runAction(async () => {
      const {documents, manuscript} = store.project;
      const {buffer} = await documents.openScene(sceneId);
      const scene = manuscript.getScene(sceneId);
      await sheets.open(InThisSceneSheet, {scene, text: buffer.text});
    });
}
