import {Buffer} from 'node:buffer';
import {i18n} from '../../src/locales';
import {createRootStore} from '../../src/stores/RootStore';
import {createMemoryServices} from '../stand_ins/memory_services';
import {typeAtEnd} from '../stand_ins/typing';

async function importDirectory(store, directory) {
  store.services.documentPicker.queueDirectory(directory);
  const session = store.transfer.createImport();
  await session.chooseDirectory();
  if (session.plan) {
    await session.copy({name: session.getSuggestedName(false)});
  }
  if (session.task.error) {
    throw session.task.error;
  }
}

async function describeScene(project, scene) {
  const {directory, documents} = project;
  const {buffer} = await documents.openScene(scene.id);
  const bytes = await directory.projectFs.readBytes(
    directory.resolvePath(scene.filePath),
  );
  const {warning} = scene;
  return {
    title: scene.title,
    chapterTitle: scene.chapter.title,
    wordCount: buffer.statistics.wordCount,
    text: buffer.text,
    warningMessage:
      warning && i18n.t(`warnings.${warning.code}.cause`, warning.params),
    fileText: Buffer.from(bytes).toString('utf8'),
  };
}

/**
 * Opens an in-memory copy of `directory`, which is `{name, files}`, and resolves
 * to `{scenes}` in manuscript order. With `inputText`, it first presses Enter
 * at the end of each editable scene, types the text, and saves.
 */
export async function inspectDirectory(directory, {inputText, preset} = {}) {
  const store = createRootStore(createMemoryServices());
  await store.start();
  if (preset) {
    store.settings.update({punctuationPreset: preset});
  }
  await importDirectory(store, directory);
  const {project} = store;
  if (inputText !== undefined) {
    for (const scene of project.manuscript.scenes) {
      const document = await project.documents.openScene(scene.id);
      if (!document.isReadOnly) {
        typeAtEnd(document, `\n${inputText}`);
        document.leave();
      }
    }
    await store.flush();
  }
  const scenes = [];
  for (const scene of project.manuscript.scenes) {
    scenes.push(await describeScene(project, scene));
  }
  return {scenes};
}
