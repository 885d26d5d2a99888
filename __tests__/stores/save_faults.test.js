import fc from 'fast-check';
import {
  createTestProject,
  readSnapshots,
  restartApp,
  typeInScene,
} from '../support/app';
import {runWithEachFault} from '../support/faults';

const textArbitrary = fc
  .array(fc.constantFrom('salt', 'żal', '海', '😀'), {minLength: 1})
  .map(words => words.join(' '));

function checkEachFault(type, check) {
  return fc.assert(
    fc.asyncProperty(
      textArbitrary,
      textArbitrary,
      async (oldText, addedText) => {
        const {store, scenes} = await createTestProject({Dock: oldText});
        const sceneId = scenes[0].id;
        const runCount = await runWithEachFault(
          store,
          type,
          async ({project}) =>
            (await typeInScene(project, sceneId, addedText)).leave(),
          faultedStore =>
            check(faultedStore, {
              sceneId,
              oldText,
              newText: oldText + addedText,
            }),
        );
        expect(runCount).toBeGreaterThan(5);
      },
    ),
    {seed: 2, numRuns: 4},
  );
}

test.each(['crash', 'storageFull', 'ioError'])(
  'a restart after a %s at any step of a save finds the old text or the new',
  type =>
    checkEachFault(type, async (store, {oldText, newText}) => {
      const texts = await (await restartApp(store)).project.texts.loadTexts();
      expect([[oldText], [newText]]).toContainEqual([...texts.values()]);
    }),
);

test.each(['storageFull', 'ioError'])(
  'a retry after a %s at any step of a save writes the new text, with no conflict',
  type =>
    checkEachFault(type, async (store, {sceneId, oldText, newText}) => {
      await store.flush();
      expect(store.saveErrorCode).toBeNull();
      const {project} = await restartApp(store);
      expect(await project.texts.readBody(sceneId)).toBe(newText);
      expect(await readSnapshots(project, sceneId)).toEqual([
        {label: null, body: oldText},
      ]);
    }),
);

test('a complete temp file beside an older scene file becomes a labelled snapshot', async () => {
  const {store, scenes} = await createTestProject({Dock: 'Old'});
  const labels = new Set();
  await runWithEachFault(
    store,
    'crash',
    async ({project}) =>
      (await typeInScene(project, scenes[0].id, 'er')).leave(),
    async crashedStore => {
      const snapshots = await readSnapshots(
        (await restartApp(crashedStore)).project,
        scenes[0].id,
      );
      snapshots
        .filter(({body}) => body === 'Older')
        .forEach(({label}) => labels.add(label));
    },
  );
  expect([...labels]).toEqual(['Recovered after a crash']);
});
