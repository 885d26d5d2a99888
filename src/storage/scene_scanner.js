import {isHiddenName, isMarkdownName} from './paths';
import {NON_SCENE_DIRECTORIES} from './project_layout';
import {readSceneEntry} from './scene_entry';

/** Finds a project's scene files, and reads only those that have changed. */
export class SceneScanner {
  /** `knownEntries` is an iterable of scene entries. */
  constructor(directory, knownEntries) {
    this.directory = directory;
    this.entriesByPath = new Map();
    for (const entry of knownEntries) {
      this.entriesByPath.set(entry.filePath, entry);
    }
    this.listedFiles = [];
  }

  /** Lists the scene files, and returns those that must be read. */
  async listChangedFiles() {
    const files = await this.directory.listFiles(
      '',
      (path, name) =>
        !isHiddenName(name) && !NON_SCENE_DIRECTORIES.includes(path),
    );
    this.listedFiles = files.filter(file => isMarkdownName(file.name));
    return this.listedFiles.filter(({path, size, modifiedTime}) => {
      const entry = this.entriesByPath.get(path);
      return entry?.size !== size || entry.modifiedTime !== modifiedTime;
    });
  }

  async readFiles(files) {
    const entries = await Promise.all(
      files.map(file => readSceneEntry(this.directory, file)),
    );
    entries.forEach(entry => this.entriesByPath.set(entry.filePath, entry));
  }

  /** Lists and reads in one step. */
  async scan() {
    await this.readFiles(await this.listChangedFiles());
  }

  /** The entries of the listed files, once the changed ones have been read. */
  get entries() {
    return this.listedFiles.map(file => this.entriesByPath.get(file.path));
  }
}
