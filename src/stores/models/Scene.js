import {createBlankEntry, isReadOnlyEntry} from '../../storage/scene_entry';

/** A read-only view of one scene: its position in the tree, and its file's entry. */
export class Scene {
  kind = 'scene';
  seriesIndex = 0;
  previousScene = null;
  nextScene = null;

  constructor(project, reference, chapter, order) {
    this.project = project;
    this.data = reference;
    this.id = reference.id;
    this.order = order;
    this.parent = chapter;
    this.chapter = chapter;
    this.act = chapter.act;
    this.book = chapter.book;
  }

  get entry() {
    return (
      this.project.sceneFiles.entries.get(this.id) ??
      createBlankEntry(this.data.filePath)
    );
  }

  /** Lets code treat any node as a container of scenes. */
  get scenes() {
    return [this];
  }

  get title() {
    return this.entry.title;
  }

  get filePath() {
    return this.entry.filePath;
  }

  get wordCount() {
    return this.entry.wordCount;
  }

  get updatedAt() {
    return this.entry.modifiedTime;
  }

  get storyDate() {
    return this.entry.storyDate;
  }

  get povEntityId() {
    return this.entry.povEntityId;
  }

  get tags() {
    return this.entry.tags;
  }

  get plotlineIds() {
    return this.entry.plotlineIds;
  }

  get isReadOnly() {
    return isReadOnlyEntry(this.entry);
  }

  get openCommentCount() {
    const comments = this.project.comments.get(this.id)?.comments ?? [];
    return comments.filter(comment => !comment.resolved).length;
  }

  /** An item of `project.warnings`, or null. */
  get warning() {
    const {warningCode, filePath} = this.entry;
    return (
      warningCode && {
        id: `${warningCode}:${this.id}`,
        code: warningCode,
        params: {path: filePath, title: this.title},
        path: filePath,
        sceneId: this.id,
      }
    );
  }
}
