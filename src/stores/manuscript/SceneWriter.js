import {countMarkdownWords} from '../../editor/plain_text';
import {splitFrontMatter, updateFrontMatter} from '../../storage/front_matter';
import {getFileStem, getParentPath} from '../../storage/paths';
import {
  createBlankEntry,
  getSceneFields,
  isOverSizeLimit,
  readSceneFields,
} from '../../storage/scene_entry';

/** Writes the file of a scene. Call its methods inside the write queue. */
export class SceneWriter {
  constructor(project) {
    this.project = project;
    this.sceneFiles = project.sceneFiles;
  }

  /**
   * Rewrites a scene with the header that is on disk. `getContent(diskBody)`
   * resolves to `{markdown, wordCount}`, or to null to write nothing; `diskBody`
   * is null if the file is gone or unreadable, and the text then gets a new file.
   */
  async write(id, getContent) {
    const file = await this.project.sceneReader.read(id);
    const content = await getContent(file?.body ?? null);
    if (!content) {
      return;
    }
    if (file?.text === undefined) {
      await this.assignFreePath(id);
    }
    const fields = this.sceneFiles.unsavedFields.get(id);
    const header = this.createHeader(id, file, fields);
    const {filePath} = this.sceneFiles.entries.get(id);
    const text = header + content.markdown;
    const hash = await this.project.directory.write(filePath, text);
    if (isOverSizeLimit(text)) {
      this.project.notify(
        'sceneTooLarge',
        this.sceneFiles.entries.get(id),
        'error',
      );
    }
    this.sceneFiles.unsavedBodies.delete(id);
    if (this.sceneFiles.unsavedFields.get(id) === fields) {
      this.sceneFiles.unsavedFields.delete(id);
    }
    const {values, isReadable} = splitFrontMatter(text);
    // `size` stays null: only a listing gives a signature that a scan can compare.
    this.sceneFiles.setEntry(id, {
      ...createBlankEntry(filePath),
      ...readSceneFields(values, filePath),
      modifiedTime: Date.now(),
      hash,
      wordCount: content.wordCount,
      warningCode: isReadable ? null : 'frontMatter',
    });
    this.project.trash.reinsertIfMissing(id);
  }

  /** Writes the unsaved front matter changes of a scene, or creates a new one's file. */
  async saveFields(id) {
    if (
      !this.sceneFiles.unsavedFields.has(id) &&
      !this.sceneFiles.unsavedBodies.has(id)
    ) {
      return;
    }
    await this.write(id, diskBody => {
      const markdown = diskBody ?? this.sceneFiles.unsavedBodies.get(id);
      if (markdown === undefined) {
        this.sceneFiles.unsavedFields.delete(id);
        this.reportUnsavedFields(id);
        return null;
      }
      return {markdown, wordCount: countMarkdownWords(markdown)};
    });
  }

  reportUnsavedFields(id) {
    const {title} = this.sceneFiles.entries.get(id);
    this.project.notify('detailsNotSaved', {title}, 'error');
  }

  createHeader(id, file, fields) {
    const entry = this.sceneFiles.entries.get(id);
    const knownHeader = file?.text
      ? null
      : this.project.sceneReader.knownHeaders.get(id);
    const base = file?.text ? file : splitFrontMatter(knownHeader ?? '');
    const {headerId} = readSceneFields(base.values, entry.filePath);
    const hasLostHeader =
      !file?.text &&
      !knownHeader &&
      (file?.text === undefined || entry.warningCode === 'emptied');
    const header = updateFrontMatter(base, {
      ...(headerId !== id && {id}),
      ...(hasLostHeader ? getSceneFields(entry) : fields),
    });
    if (header === null && fields) {
      this.reportUnsavedFields(id);
    }
    return header ?? base.header.replace(/[-.]$/, `$&${base.lineEnding}`);
  }

  async assignFreePath(id) {
    const {filePath} = this.sceneFiles.entries.get(id);
    const {directory, bookRecords} = this.project;
    this.sceneFiles.patchEntry(id, {
      filePath: await directory.findFreePath(
        getParentPath(filePath),
        getFileStem(filePath),
        '.md',
      ),
    });
    bookRecords.saveScenePaths();
  }
}
