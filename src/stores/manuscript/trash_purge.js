import {runInAction} from 'mobx';
import {getIds} from '../../domain/ids';
import {flattenNode} from '../../domain/manuscript_edits';
import {ignoreFileError} from '../../storage/file_error';
import {SceneSnapshots} from '../../storage/snapshots';
import {getTrashedScenePath} from './scene_locations';

function removeEntityReferences(project, entity) {
  const {relationshipsRecord, images} = project;
  const isInvolved = ({fromId, toId}) => [fromId, toId].includes(entity.id);
  if (relationshipsRecord.data.relationships.some(isInvolved)) {
    relationshipsRecord.update(data => ({
      ...data,
      relationships: data.relationships.filter(item => !isInvolved(item)),
    }));
  }
  if (entity.imagePath) {
    images.removeImage(entity.imagePath);
  }
}

function removeAnchoredChanges(project, nodeIds) {
  const isAnchored = change => nodeIds.has(change.anchorId);
  for (const entity of project.entities.values) {
    if (entity.changes.some(isAnchored)) {
      project.entities.update(entity.id, data => ({
        ...data,
        changes: data.changes.filter(change => !isAnchored(change)),
      }));
    }
  }
}

/** Removes trash `item` and everything that only it could bring back. */
export async function purgeTrashItem(project, item) {
  const {manuscript, directory, queue, trash} = project;
  const isGone = ({id}) => !manuscript.getNode(id);
  const isInTrash = () => Boolean(trash.records.get(item.id));
  const sceneIds = getIds(item.scenes.filter(isGone));
  const removeFiles = async () => {
    for (const sceneId of sceneIds.filter(id => isGone({id}))) {
      await directory.remove(getTrashedScenePath(sceneId));
      await new SceneSnapshots(directory, sceneId).removeAll();
    }
  };
  // This runs ahead of any failed job, so that purging can free a full disk.
  await queue.flush();
  await queue.runWrite(removeFiles);
  if (!isInTrash()) {
    return;
  }
  if (queue.hasOrderedJobs) {
    // The delete itself may be waiting, and then moves files into the trash.
    queue.submitOrdered(() => removeFiles().catch(ignoreFileError));
  }
  runInAction(() => {
    if (item.kind === 'entity') {
      removeEntityReferences(project, item.data);
    } else {
      const nodes = flattenNode(item.data, item.kind).filter(isGone);
      removeAnchoredChanges(project, new Set(getIds(nodes)));
    }
    sceneIds.forEach(sceneId => project.comments.remove(sceneId));
    trash.records.remove(item.id);
  });
  await queue.flush();
  await project.sceneIndex.save();
}
