import {createTextSearch, getPageRange} from '../../src/editor/text_search';
import {
  createTestProject,
  editOutside,
  readSnapshots,
  restartApp,
} from '../support/app';

const BODY = 'He left.[^1] Tam stayed.\n\n[^1]: With Tam.\n';

/** Resolves to the source of each match of `query`, and the page's text that it opens at. */
async function searchProject(project, query) {
  const {texts, annotationsById} = await project.texts.loadAnnotatedTexts();
  return createTextSearch()(texts, query, annotationsById).flatMap(
    ({text, matches}) =>
      matches.map(match => {
        const range = getPageRange(match);
        return {
          source: match.annotation?.kind ?? 'page',
          target: range && text.slice(range.start, range.end),
        };
      }),
  );
}

async function openDock(body) {
  const {store, project, scenes} = await createTestProject({Dock: body});
  const sceneId = scenes[0].id;
  const {buffer} = await project.documents.openScene(sceneId);
  return {store, project, sceneId, buffer};
}

async function saveAndRestart(store) {
  await store.flush();
  return (await restartApp(store)).project;
}

describe.each([
  ['an open scene', store => store.project],
  ['a closed scene', saveAndRestart],
])('in %s', (description, getProject) => {
  test('matches in comments, footnotes and the page are in reading order', async () => {
    const {store, buffer} = await openDock(BODY);
    buffer.comments.add('Was Tam there?', {start: 3, end: 7});
    expect(await searchProject(await getProject(store), 'tam')).toEqual([
      {source: 'comment', target: 'left'},
      {source: 'footnote', target: '¹'},
      {source: 'page', target: 'Tam'},
    ]);
  });

  test('a footnote without a marker is found', async () => {
    const {store} = await openDock('He left.\n\n[^1]: With Tam.\n');
    expect(await searchProject(await getProject(store), 'tam')).toEqual([
      {source: 'footnote', target: null},
    ]);
  });

  test('a detached comment is found', async () => {
    const {store, buffer} = await openDock('He left.\n');
    buffer.comments.add('With Tam?', {start: 3, end: 7});
    buffer.handleTextChange({text: 'He .'});
    expect(await searchProject(await getProject(store), 'tam')).toEqual([
      {source: 'comment', target: null},
    ]);
  });

  test('a resolved comment is not found', async () => {
    const {store, buffer} = await openDock('He left.\n');
    const id = buffer.comments.add('With Tam?', {start: 3, end: 7});
    buffer.comments.update(id, {resolved: true});
    expect(await searchProject(await getProject(store), 'tam')).toEqual([]);
  });
});

test('a search sees a footnote that another app changed', async () => {
  const {store, project, scenes} = await createTestProject({Dock: BODY});
  await searchProject(project, 'ilse');
  await editOutside(project, scenes[0].id, 'With Tam', 'With Ilse');
  await store.rescan();
  expect(await searchProject(project, 'ilse')).toEqual([
    {source: 'footnote', target: '¹'},
  ]);
});

test('replace all in footnotes alone takes a snapshot first', async () => {
  const {store, project, sceneId, buffer} = await openDock(BODY);
  // The first edit of a scene takes a snapshot anyway.
  buffer.footnotes.update('1', 'With Pia.');
  await store.flush();
  buffer.find.setQuery('pia');
  buffer.find.replaceAll('Ilse');
  await store.flush();
  const [snapshot] = await readSnapshots(project, sceneId);
  expect(snapshot.body).toBe(BODY.replace('With Tam', 'With Pia'));
});
