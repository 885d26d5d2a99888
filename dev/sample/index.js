import {createRootStore} from '../../src/stores/RootStore';
import {createMemoryServices} from '../stand_ins/memory_services';
import {drownedRoad} from './books/drowned_road';
import {lowWater} from './books/low_water';
import {springTide} from './books/spring_tide';
import {addSampleHistory} from './history';
import {addSamplePlan} from './plan';
import {addSampleWorld} from './world';

function addBook(manuscript, {title, color, acts}) {
  const book = manuscript.addBook(title);
  manuscript.updateBook(book.id, {color});
  Object.entries(acts).forEach(([actTitle, chapters], index) => {
    const act = book.acts[index] ?? manuscript.addAct(book.id, actTitle);
    manuscript.renameNode(act.id, actTitle);
    for (const {title: chapterTitle, status, scenes} of chapters) {
      const chapter = manuscript.addChapter(act.id, chapterTitle, {status});
      for (const [sceneTitle, body] of Object.entries(scenes)) {
        manuscript.addScene(chapter.id, sceneTitle, {body});
      }
    }
  });
}

/** Writes the three-book series "The Salt Meridian", through the app's own stores. */
export async function installSampleSeries(projectFs) {
  const store = createRootStore(createMemoryServices({projectFs}));
  await store.start();
  await store.openProject(
    await store.library.createProject('The Salt Meridian'),
  );
  const {project} = store;
  for (const book of [lowWater, drownedRoad, springTide]) {
    addBook(project.manuscript, book);
  }
  await addSampleHistory(project);
  await addSampleWorld(project);
  await addSamplePlan(project);
  await project.scanner.rescan();
}
