import {ignoreFileError} from '../../storage/file_error';
import {createSlug, encodeId, findFreeName} from '../../storage/file_names';
import {
  getFileName,
  getFileStem,
  getParentPath,
  isSamePath,
  joinPath,
} from '../../storage/paths';
import {TRASHED_SCENES_DIRECTORY} from '../../storage/project_layout';
import {getBookDirectory} from './BookRecords';

// Scene files follow their titles and chapters, so the directory stays
// readable. A scan finds a file by id or content, so a crash between a move
// and the write of book.json loses nothing.

function getChapterDirectory(chapter) {
  return joinPath(
    getBookDirectory(chapter.book.record),
    createSlug(chapter.title),
  );
}

export function getTrashedScenePath(sceneId) {
  return joinPath(TRASHED_SCENES_DIRECTORY, `${encodeId(sceneId)}.md`);
}

/** Returns the path for a new scene, distinct from those of its siblings. */
export function createScenePath(chapter, title) {
  const takenNames = chapter.scenes.map(scene => getFileName(scene.filePath));
  return joinPath(
    getChapterDirectory(chapter),
    findFreeName(createSlug(title), '.md', takenNames),
  );
}

/** Moves a scene's file, if it has one, to the result of `getDestinationPath(entry)`. */
async function moveSceneFile(project, sceneId, getDestinationPath) {
  const {directory, sceneFiles, sceneReader} = project;
  if (!(await sceneReader.read(sceneId))) {
    return;
  }
  const entry = sceneFiles.entries.get(sceneId);
  const filePath = await getDestinationPath(entry);
  if (filePath !== entry.filePath) {
    await directory.move(entry.filePath, filePath);
    sceneFiles.patchEntry(sceneId, {filePath});
    await directory
      .removeIfEmpty(getParentPath(entry.filePath))
      .catch(ignoreFileError);
  }
}

function findChapterPath(project, scene, stem) {
  const directoryPath = getChapterDirectory(scene.chapter);
  return isSamePath(scene.filePath, joinPath(directoryPath, `${stem}.md`))
    ? scene.filePath
    : project.directory.findFreePath(directoryPath, stem, '.md');
}

/** A title that came from the file name `stem` must outlive a numbered name. */
function keepTitle({sceneFiles}, {id, title, filePath, warning}, stem) {
  if (title === stem && getFileStem(filePath) !== stem && !warning) {
    sceneFiles.updateFields(id, {title});
  }
}

/**
 * Queues the move of each scene's file into its chapter's directory.
 * `getStem(scene)` gives the file name, by default the present one.
 */
export function relocateScenes(
  project,
  sceneIds,
  getStem = scene => getFileStem(scene.filePath),
) {
  project.queue.submitOrdered(async () => {
    for (const sceneId of sceneIds) {
      const scene = project.manuscript.getScene(sceneId);
      if (scene) {
        // Only a file in the trash must move. Any other can keep its path, and
        // must not hold back later saves.
        const mustMove = scene.filePath === getTrashedScenePath(sceneId);
        const stem = getStem(scene);
        const move = moveSceneFile(project, sceneId, () =>
          findChapterPath(project, scene, stem),
        );
        await (mustMove ? move : move.catch(ignoreFileError));
        keepTitle(project, scene, stem);
      }
    }
    project.bookRecords.saveScenePaths();
  });
}

/** Queues the move of each scene's file into the trash. */
export function moveScenesToTrash(project, sceneIds) {
  const {directory, queue} = project;
  queue.submitOrdered(async () => {
    for (const sceneId of sceneIds) {
      await moveSceneFile(project, sceneId, async ({filePath}) => {
        const trashPath = getTrashedScenePath(sceneId);
        if (filePath !== trashPath && (await directory.exists(trashPath))) {
          const freePath = await directory.findFreePath(
            TRASHED_SCENES_DIRECTORY,
            getFileStem(trashPath),
            '.md',
          );
          await directory.move(trashPath, freePath);
        }
        return trashPath;
      });
    }
  });
}
