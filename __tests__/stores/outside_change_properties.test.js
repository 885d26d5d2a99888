import fc from 'fast-check';
import {
  createTestProject,
  readSnapshots,
  restartApp,
  typeInScene,
} from '../support/app';

// Every edit adds a unique word, and none removes one. A word must stay
// reachable once the app has left it saved, or has shown it to the writer.

const WORD = /\bw\d+\b/g;

const pickItem = (items, number) => items[number % items.length];
const findWords = text => text.match(WORD) ?? [];

function listScenePaths(projectFs) {
  return Object.keys(projectFs.dumpFiles()).filter(
    path => path.endsWith('.md') && !path.includes('/trash/'),
  );
}

async function readReachableText(project) {
  const {manuscript, trash, texts} = project;
  for (const item of trash.items.filter(({isMissing}) => !isMissing)) {
    await trash.restoreItem(item.id);
  }
  const sceneIds = [...manuscript.scenes, ...trash.items].map(({id}) => id);
  const snapshots = await Promise.all(
    sceneIds.map(id => readSnapshots(project, id)),
  );
  return [
    ...(await texts.loadTexts()).values(),
    ...snapshots.flat().map(({body}) => body),
  ].join(' ');
}

class Simulation {
  wordCount = 0;
  expectedWords = new Set();

  constructor(store) {
    this.store = store;
  }

  get projectFs() {
    return this.store.services.projectFs;
  }

  createWord() {
    return ` w${this.wordCount++}`;
  }

  /** Applies `change(path, text)` to a scene file, as another app would. */
  async changeFile(number, change) {
    const path = pickItem(listScenePaths(this.projectFs), number);
    if (!path) {
      return;
    }
    this.projectFs.setStorageFull(false);
    await change(path, await this.projectFs.read(path));
  }

  async type(number) {
    const scene = pickItem(this.store.project.manuscript.scenes, number);
    const document = await this.store.project.documents
      .openScene(scene?.id)
      .catch(() => null);
    if (document) {
      await typeInScene(this.store.project, scene.id, this.createWord());
    }
  }

  async leave() {
    const {project} = this.store;
    const editedWords = project.documents.allDocuments
      .filter(document => document.hasUnsavedText)
      .flatMap(document => findWords(document.buffer.text));
    await this.store.flush();
    if (!project.hasUnsavedChanges && !this.projectFs.hasCrashed) {
      editedWords.forEach(word => this.expectedWords.add(word));
    }
  }

  async rescan() {
    await this.leave();
    await this.store.rescan();
  }

  appendOutside(number) {
    return this.changeFile(number, (path, text) =>
      this.projectFs.write(path, text + this.createWord()),
    );
  }

  replaceOutside(number) {
    return this.changeFile(number, (path, text) =>
      this.projectFs.write(path, text.replace(WORD, '') + this.createWord()),
    );
  }

  emptyOutside(number) {
    return this.changeFile(number, path => this.projectFs.write(path, ''));
  }

  renameOutside(number) {
    return this.changeFile(number, path =>
      this.projectFs.rename(path, `Projects/Saga/moved/${this.wordCount++}.md`),
    );
  }

  copyOutside(number) {
    return this.changeFile(number, (path, text) =>
      this.projectFs.write(`Projects/Saga/copy-${this.wordCount++}.md`, text),
    );
  }

  deleteOutside(number) {
    return this.changeFile(number, path => this.projectFs.remove(path));
  }

  deleteScene(number) {
    const {manuscript, trash} = this.store.project;
    if (manuscript.scenes.length > 1) {
      trash.deleteNode(pickItem(manuscript.scenes, number).id);
    }
    return this.store.project.queue.flush();
  }

  fillStorage(number) {
    this.projectFs.setStorageFull(number % 2 === 0);
  }

  async crash(number) {
    this.projectFs.injectFault({mutationIndex: number % 12, type: 'crash'});
    await this.rescan();
    this.store = await restartApp(this.store);
  }
}

const STEP_NAMES = [
  'type',
  'type',
  'type',
  'leave',
  'leave',
  'rescan',
  'appendOutside',
  'replaceOutside',
  'emptyOutside',
  'renameOutside',
  'copyOutside',
  'deleteOutside',
  'deleteScene',
  'fillStorage',
  'crash',
];

// No timer fires, so each save happens at a step of the simulation.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saved words survive outside changes, crashes and a full disk', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...STEP_NAMES), fc.nat(99)), {
        minLength: 10,
        maxLength: 40,
        size: 'max',
      }),
      async steps => {
        const {store} = await createTestProject({
          A: 'Ash',
          B: 'Birch',
          C: 'Cedar',
        });
        const simulation = new Simulation(store);
        for (const [name, number] of steps) {
          await simulation[name](number);
        }
        simulation.projectFs.setStorageFull(false);
        await simulation.rescan();
        expect(simulation.store.saveErrorCode).toBeNull();
        const {project} = await restartApp(simulation.store);
        expect(findWords(await readReachableText(project))).toEqual(
          expect.arrayContaining([...simulation.expectedWords]),
        );
      },
    ),
    {seed: 5, numRuns: 80},
  ));
