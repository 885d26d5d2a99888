import {catchNotFound} from '../../storage/file_error';
import {readSceneFields, readSceneFile} from '../../storage/scene_entry';
import {matchSceneFiles} from '../../storage/scene_matching';
import {SceneScanner} from '../../storage/scene_scanner';

/** Finds and reads the file of a scene. Call its methods inside the write queue. */
export class SceneReader {
  /** Scene id → the last header read, to recreate a file that is gone. */
  knownHeaders = new Map();

  constructor(project) {
    this.project = project;
    this.sceneFiles = project.sceneFiles;
  }

  /** Returns the result of readSceneFile, following an outside rename; null if gone. */
  async read(id) {
    let file = await this.readOwnFile(id);
    if (!file && !this.sceneFiles.unsavedBodies.has(id)) {
      await this.project.recoverWrites();
      file = (await this.readOwnFile(id)) ?? (await this.readMovedFile(id));
    }
    if (file?.text) {
      this.knownHeaders.set(id, file.header);
    }
    return file;
  }

  /** Returns the body of the file or of a new scene; null if there is no text to read. */
  async readBody(id) {
    const file = await this.read(id);
    return file?.body ?? this.sceneFiles.unsavedBodies.get(id) ?? null;
  }

  /** Reads the scene's path, unless another scene's file has taken it. */
  async readOwnFile(id) {
    const entry = this.sceneFiles.entries.get(id);
    if (entry.warningCode === 'tooLarge') {
      const isPresent = await this.project.directory.exists(entry.filePath);
      return isPresent ? {warningCode: 'tooLarge'} : null;
    }
    const file = await catchNotFound(
      readSceneFile(this.project.directory, entry.filePath),
      null,
    );
    const {headerId} = readSceneFields(file?.values ?? {}, entry.filePath);
    const isOtherFile = this.sceneFiles.unsavedBodies.has(id)
      ? headerId !== id
      : ![null, id, entry.headerId].includes(headerId);
    return isOtherFile ? null : file;
  }

  async readMovedFile(id) {
    const {directory, manuscript, bookRecords} = this.project;
    const knownEntries = new Map(
      manuscript.scenes.map(scene => [scene.id, scene.entry]),
    ).set(id, this.sceneFiles.entries.get(id));
    const scanner = new SceneScanner(directory, knownEntries.values());
    await scanner.scan();
    const match = matchSceneFiles(knownEntries, scanner.entries).filesById.get(
      id,
    );
    if (!match) {
      return null;
    }
    this.sceneFiles.patchEntry(id, {
      filePath: match.filePath,
      headerId: match.headerId,
    });
    bookRecords.saveScenePaths();
    return readSceneFile(directory, match.filePath);
  }
}
