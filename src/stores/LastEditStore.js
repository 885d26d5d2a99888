const EXCERPT_LENGTH = 110;

/** Returns the words of the paragraph that lead up to `caretOffset`. */
function createExcerpt(text, caretOffset) {
  const wordEnd = caretOffset + /^\S*/.exec(text.slice(caretOffset))[0].length;
  const leadingText =
    text.slice(0, wordEnd).trimEnd() || text.trimStart().split('\n')[0];
  const paragraph = leadingText.slice(leadingText.lastIndexOf('\n') + 1);
  return paragraph.length <= EXCERPT_LENGTH
    ? paragraph
    : `…${paragraph.slice(-EXCERPT_LENGTH).replace(/^\S*\s/, '')}`;
}

function describeScene(scene) {
  return {
    sceneId: scene.id,
    sceneTitle: scene.title,
    bookTitle: scene.book.title,
    chapterNumber: scene.chapter.number,
  };
}

/** Remembers the last edited scene and its caret, for "Continue writing". */
export class LastEditStore {
  constructor(root) {
    this.root = root;
  }

  /** Null if nothing was edited, or if the scene or its project is gone. */
  get details() {
    const {settings, library, project} = this.root;
    const {lastEdit} = settings;
    const description = library.projects.find(
      ({id}) => id === lastEdit?.projectId,
    );
    if (!description || description.errorCode) {
      return null;
    }
    const details = {...lastEdit, projectName: description.name};
    if (project?.id !== lastEdit.projectId) {
      return details;
    }
    const scene = project.manuscript.getScene(lastEdit.sceneId);
    return scene ? {...details, ...describeScene(scene)} : null;
  }

  rememberEdit({project, sceneId, buffer}) {
    const scene = project.manuscript.getScene(sceneId);
    if (scene) {
      const {start, end} = buffer.selection;
      const lastEdit = {
        projectId: project.id,
        ...describeScene(scene),
        excerpt: createExcerpt(buffer.text, end),
        selection: {start, end},
      };
      this.root.settings.update({lastEdit});
    }
  }

  rememberCaret(document) {
    if (this.isLastEdited(document)) {
      this.rememberEdit(document);
    }
  }

  restoreCaret(document) {
    if (this.isLastEdited(document)) {
      const {buffer} = document;
      const {end} = this.root.settings.lastEdit.selection;
      const offset = Math.min(end, buffer.text.length);
      buffer.setSelection({start: offset, end: offset});
    }
  }

  isLastEdited({project, sceneId}) {
    const {lastEdit} = this.root.settings;
    return lastEdit?.projectId === project.id && lastEdit.sceneId === sceneId;
  }
}
