import {i18n} from '../locales';
import {recoverPendingWrites} from './atomic_write';
import {splitFrontMatter} from './front_matter';
import {
  getFileName,
  getFileStem,
  getParentPath,
  isInsideDirectory,
  isMarkdownName,
} from './paths';
import {SNAPSHOTS_DIRECTORY} from './project_layout';
import {writeConflictCopy} from './record_file';
import {readSceneFields} from './scene_entry';
import {SceneSnapshots} from './snapshots';

async function keepSceneText(directory, path, text) {
  const {values, body} = splitFrontMatter(text);
  const {headerId} = readSceneFields(values, path);
  if (headerId) {
    const snapshots = new SceneSnapshots(directory, headerId);
    const label = i18n.t('storage.labels.recovered');
    await snapshots.add({markdown: body, comments: []}, {label});
    return;
  }
  const copyPath = await directory.findFreePath(
    getParentPath(path),
    `${getFileStem(path)}-recovered`,
    '.md',
  );
  await directory.write(copyPath, text);
}

/**
 * Finishes the writes that a crash interrupted. Scene text that cannot become
 * its file is kept as a labelled snapshot, and a record as a conflict
 * copy. Returns the paths of the scenes that gained such a snapshot.
 */
export async function recoverProject(directory) {
  const scenePaths = [];
  await recoverPendingWrites(directory, async (path, text) => {
    if (isMarkdownName(getFileName(path))) {
      await keepSceneText(directory, path, text);
      scenePaths.push(path);
    } else if (!isInsideDirectory(path, SNAPSHOTS_DIRECTORY)) {
      await writeConflictCopy(directory, path, text);
    }
  });
  return scenePaths;
}
