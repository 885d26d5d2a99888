import {EXTENSION_LIMITS} from '../domain/extensions/limits';
import {parseManifest} from '../domain/extensions/manifest';
import {recoverPendingWrites} from './atomic_write';
import {encodeId} from './file_names';
import {isHiddenName, sortByPath} from './paths';
import {ProjectDirectory} from './project_directory';

const EXTENSIONS_DIRECTORY = 'Extensions';
const STAGING_FILE = '.import.json';
const TOO_LARGE = {problem: {reason: 'tooLarge'}};

/** The manifests in `Extensions/`, beside the projects. Run one call at a time. */
export class ExtensionFiles {
  constructor(projectFs) {
    this.directory = new ProjectDirectory(projectFs, EXTENSIONS_DIRECTORY);
  }

  /** Resolves to `{fileName, manifest}` or `{fileName, problem}` for each JSON file. */
  async readAll() {
    // An interrupted update leaves the old manifest; the import can be repeated.
    await recoverPendingWrites(this.directory, async () => {});
    const entries = (await this.directory.list('')).filter(
      ({name, isDirectory}) =>
        !isDirectory && !isHiddenName(name) && /\.json$/i.test(name),
    );
    return Promise.all(
      sortByPath(entries, entry => entry.name).map(async ({name, size}) => ({
        fileName: name,
        ...(await this.readManifest(name, size)),
      })),
    );
  }

  /** Resolves to `{manifest, text}` or `{problem}` for a file from the document picker. */
  async readPickedFile(pickedFile) {
    if (pickedFile.size > EXTENSION_LIMITS.manifestBytes) {
      return TOO_LARGE;
    }
    const {projectFs} = this.directory;
    const stagingPath = this.directory.resolvePath(STAGING_FILE);
    await projectFs.remove(stagingPath);
    try {
      await pickedFile.copyTo(stagingPath);
      // A picker may not know the size.
      const {size} = await projectFs.stat(stagingPath);
      return await this.readManifest(STAGING_FILE, size);
    } finally {
      await projectFs.remove(stagingPath);
    }
  }

  /** Writes a manifest's `text` to `fileName`, or else to a new file named after `id`. */
  async write({id, text, fileName}) {
    const path =
      fileName ??
      (await this.directory.findFreePath('', encodeId(id), '.json'));
    await this.directory.write(path, text);
  }

  remove(fileName) {
    return this.directory.remove(fileName);
  }

  async readManifest(fileName, size) {
    if (size > EXTENSION_LIMITS.manifestBytes) {
      return TOO_LARGE;
    }
    const {text} = await this.directory.readIfPossible(fileName);
    return text === null
      ? {problem: {reason: 'notUtf8'}}
      : {text, ...parseManifest(text)};
  }
}
