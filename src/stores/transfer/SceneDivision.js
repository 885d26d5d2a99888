import {runInAction} from 'mobx';
import {AppError} from '../../domain/app_error';
import {createId} from '../../domain/ids';
import {MAX_NAME_LENGTH} from '../../domain/names';
import {parseBody} from '../../editor/markdown/parse_body';
import {i18n} from '../../locales';
import {getSceneFields} from '../../storage/scene_entry';
import {divideContent} from '../../storage/transfer/divide_content';
import {findDivisions} from '../../storage/transfer/division_points';
import {createScenePath} from '../manuscript/scene_locations';
import {insertChildren} from '../manuscript/stored_nodes';
import {saveProject} from './save_project';

/** Above this word count a native text input is slow, and Deckle offers to divide. */
export const LONG_SCENE_WORD_COUNT = 10000;

// Leaves room for " (1234)".
const MAX_BASE_TITLE_LENGTH = MAX_NAME_LENGTH - 10;

/** The first part stays the scene itself. A part without a heading is numbered. */
function addTitles(parts, sceneTitle) {
  let baseTitle = sceneTitle;
  let number = 0;
  return parts.map((part, index) => {
    if (index > 0 && part.heading) {
      baseTitle = part.heading;
      number = 0;
    }
    number++;
    const title = Array.from(baseTitle)
      .slice(0, MAX_BASE_TITLE_LENGTH)
      .join('');
    return {
      ...part,
      title:
        number === 1 ? baseTitle : i18n.t('divide.partTitle', {title, number}),
    };
  });
}

/** The ways to divide one scene as it is now, and the division itself. */
export class SceneDivision {
  constructor(sceneDocument) {
    this.project = sceneDocument.project;
    this.sceneDocument = sceneDocument;
    this.title = sceneDocument.title;
    this.markdown = sceneDocument.getContent().markdown;
    /** `{method, parts: [{title, wordCount}]}`; empty if there is nowhere to divide. */
    this.options = findDivisions(parseBody(this.markdown)).map(
      ({method, parts}) => ({method, parts: addTitles(parts, this.title)}),
    );
  }

  /**
   * Divides by the option of `method`. After a snapshot it writes the new
   * scenes, and shortens the original only then, so a crash repeats text and
   * never drops it. If a write fails, the rest follows once saving works again.
   */
  async divide(method) {
    const {project, sceneDocument} = this;
    const {parts} = this.options.find(option => option.method === method);
    await saveProject(project);
    await project.history.saveVersion(
      sceneDocument.sceneId,
      i18n.t('divide.snapshotLabel'),
    );
    const content = sceneDocument.getContent();
    if (content.markdown !== this.markdown) {
      throw new AppError('divideOutdated');
    }
    const [firstContent, ...newContents] = divideContent(content, parts);
    runInAction(() => this.addScenes(parts.slice(1), newContents));
    const {editCount} = sceneDocument;
    await project.queue.submitOrdered(() =>
      this.shortenOriginal(firstContent, editCount),
    );
    await project.flush();
  }

  addScenes(parts, contents) {
    const {manuscript, sceneFiles, comments} = this.project;
    const scene = manuscript.requireNode(this.sceneDocument.sceneId, 'scene');
    const references = parts.map(({title}, index) => {
      const id = createId();
      const filePath = createScenePath(scene.chapter, title);
      const fields = {...getSceneFields(scene.entry), title};
      sceneFiles.create(id, filePath, fields, contents[index].markdown);
      if (contents[index].comments.length > 0) {
        comments.add({id, comments: contents[index].comments});
      }
      return {id, filePath};
    });
    insertChildren(this.project, scene.chapter, references, scene.order + 1);
  }

  /** Runs inside the write queue, after the new scenes have been written. */
  shortenOriginal(content, expectedEditCount) {
    const {sceneDocument, project, title} = this;
    const isUnchanged =
      sceneDocument.editCount === expectedEditCount &&
      sceneDocument.getContent().markdown === this.markdown &&
      project.manuscript.getScene(sceneDocument.sceneId);
    if (!isUnchanged) {
      const message = i18n.t('divide.keptWhole', {title});
      project.root.notices.show({message, tone: 'error'});
      return;
    }
    sceneDocument.replaceContent(content);
  }
}
