import {createSceneSession} from '../../src/stores/editor/editor_sessions';
import {
  createTestProject,
  getScenePath,
  readSceneText,
  typeAtEnd,
} from '../support/app';

const BIRCH_RANGE = {start: 4, end: 9};

async function createSession(params) {
  const context = await createTestProject({A: 'Ash\n', B: 'The birch.\n'});
  const [first, second] = context.scenes;
  const session = createSceneSession(context.project, {
    sceneId: second.id,
    ...params,
  });
  await session.activePane.load();
  return {...context, session, first, second};
}

test('a selection without shouldFocus is highlighted for reading', async () => {
  const {session} = await createSession({selection: BIRCH_RANGE});
  expect(session.buffer.revealedRange).toEqual(BIRCH_RANGE);
  expect(session.isWriting).toBe(false);
});

test('a selection with shouldFocus becomes the caret', async () => {
  const {session} = await createSession({
    selection: {start: 3, end: 3},
    shouldFocus: true,
  });
  expect(session.buffer.selection).toEqual({start: 3, end: 3});
  expect(session.isWriting).toBe(true);
});

test('showing another scene saves the one before it', async () => {
  const {session, project, first, second} = await createSession();
  typeAtEnd(session.document, '!');
  session.show({documentId: first.id});
  await project.waitUntilIdle();
  expect(await readSceneText(project, second.id)).toContain('The birch.!');
});

test('the caret returns after a lookup opened the same scene elsewhere', async () => {
  const {session, project, second} = await createSession({
    selection: {start: 3, end: 3},
    shouldFocus: true,
  });
  session.leave();
  const lookup = createSceneSession(project, {
    sceneId: second.id,
    selection: BIRCH_RANGE,
  });
  await lookup.activePane.load();
  lookup.leave();
  session.resume();
  expect(session.buffer.selection).toEqual({start: 3, end: 3});
});

test('the caret stays at an edit that was made during a lookup', async () => {
  const {session} = await createSession();
  session.leave();
  typeAtEnd(session.document, '!');
  session.resume();
  expect(session.buffer.selection.end).toBe('The birch.!'.length);
});

test('leaving removes the highlight that a scene was opened with', async () => {
  const {session} = await createSession({selection: BIRCH_RANGE});
  session.leave();
  expect(session.buffer.revealedRange).toBeNull();
});

test('one scene in both panes is one document', async () => {
  const {session, second} = await createSession();
  session.split(second.id);
  await session.panes[1].load();
  expect(session.panes[1].document).toBe(session.panes[0].document);
});

test('writing in the other pane ends a search', async () => {
  const {session, first} = await createSession();
  session.split(first.id);
  session.setFindOpen(true);
  session.startWriting(session.panes[1]);
  expect(session.isFindOpen).toBe(false);
});

test('a deleted scene cannot be edited', async () => {
  const {session, project, second} = await createSession();
  project.trash.deleteNode(second.id);
  expect(session.canEdit).toBe(false);
});

test('a pane keeps the error of a scene that did not open', async () => {
  const {session, project, projectFs, first} = await createSession();
  await projectFs.remove(getScenePath(project, first.id));
  session.show({documentId: first.id});
  await session.activePane.load();
  expect(session.activePane.error.code).toBe('sceneFileMissing');
});
