import {readFileSync} from 'node:fs';

import {
  createTestProject,
  getNoticeMessages,
  getSceneTitles,
  restartApp,
  typeInScene,
} from '../support/app';
import {
  buildManifest,
  getExtension,
  importManifest,
  runCommand,
} from './support/extensions';

let store;
let project;
let scenes;
beforeEach(async () => {
  ({store, project, scenes} = await createTestProject({
    Dock: 'The *tide* met Tam. The tide took Tam. The tide left Tam.',
    Bell: 'A bell, a bell, a bell, a bell.',
  }));
});

async function runExpression(expression, {result = 'text', ...options} = {}) {
  await importManifest(store, buildManifest({expression, result}));
  return runCommand(store, 'Run', options);
}

const listTitles = options =>
  store.extensions.listCommands(options).map(({command}) => command.title);

describe('the input', () => {
  test('has the current scene as plain text, with unsaved edits', async () => {
    await typeInScene(project, scenes[0].id, ' End.');
    const {text} = await runExpression('currentScene.text', {
      sceneId: scenes[0].id,
    });
    expect(text).toBe(
      'The tide met Tam. The tide took Tam. The tide left Tam. End.',
    );
  });

  test('has the books and entities', async () => {
    project.world.addEntity('character', 'Tam');
    const {text} = await runExpression('books.title & "/" & entities.name');
    expect(text).toBe('Book 1/Tam');
  });
});

describe('a result', () => {
  test('is a table with the keys of all rows as columns', async () => {
    const table = await runExpression('[{"A": "x"}, {"B": 2}]', {
      result: 'table',
    });
    expect(table).toMatchObject({
      columns: [
        {title: 'A', isNumeric: false},
        {title: 'B', isNumeric: true},
      ],
      rows: [
        ['x', ''],
        ['', 2],
      ],
    });
  });

  test('is a list even if one scene matches', async () => {
    const {rows} = await runExpression(
      'scenes[0].{"title": title, "sceneId": id}',
      {result: 'list'},
    );
    expect(rows).toEqual([{title: 'Dock', sceneId: scenes[0].id}]);
  });

  test.each(['text', 'table', 'list'])(
    'is an empty %s if nothing matches',
    async result => {
      expect(await runExpression('scenes[false]', {result})).toMatchObject({
        isEmpty: true,
      });
    },
  );
});

describe.each([
  [
    'an endless loop',
    '($f := function() {$f()}; $f())',
    'It ran for more than 5 seconds.',
    {timeoutMs: 100},
  ],
  [
    'deep recursion',
    '($f := function($n) {1 + $f($n + 1)}; $f(0))',
    'It went more than 10,000 levels deep.',
  ],
  [
    'a doubling string',
    '($f := function($s) {$f($s & $s)}; $f("a"))',
    'It made a text of more than 2,500,000 characters.',
  ],
  [
    'a change to project data',
    '$ ~> |scenes|{"title": "Gone"}|',
    'It tried to change project data, which extensions can only read.',
  ],
  [
    'an error',
    '$error("No chapters")',
    'It stopped with an error: No chapters',
  ],
  ['a function as the result', 'function() {1}', 'Its result wasn’t text.'],
  [
    'a function as a table row',
    'function() {1}',
    'Its result wasn’t a table: rows of up to 5 texts or numbers.',
    {result: 'table'},
  ],
])('%s', (title, expression, expectedReason, options) => {
  test('disables the extension, with a notice that says why', async () => {
    await runExpression(expression, options);
    expect(getExtension(store).isEnabled).toBe(false);
    expect(getNoticeMessages(store)).toEqual([
      `“Sample” was turned off. ${expectedReason}`,
    ]);
  });

  test('leaves the project unchanged and other extensions usable', async () => {
    await importManifest(
      store,
      buildManifest({expression, result: options?.result ?? 'text'}),
    );
    const expectedFiles = store.services.projectFs.dumpFiles();
    await runCommand(store, 'Run', options);
    await store.flush();
    expect(store.services.projectFs.dumpFiles()).toEqual(expectedFiles);
    expect(getSceneTitles(project)).toEqual(['Dock', 'Bell']);
    expect((await runCommand(store, 'Words by point of view')).isEmpty).toBe(
      false,
    );
  });
});

test('the reason for a failure survives a restart', async () => {
  await runExpression('$error("No")');
  expect(getExtension(await restartApp(store)).failureMessage).toBe(
    'It stopped with an error: No',
  );
});

test('a cancelled command leaves its extension enabled', async () => {
  expect(await runExpression('"Hi"', {isCancelled: () => true})).toBeNull();
  expect(getExtension(store).isEnabled).toBe(true);
});

test('a command that requires a scene is offered only with one', () => {
  expect(listTitles({})).not.toContain('Overused words in this scene');
  expect(listTitles({sceneId: scenes[0].id})).toContain(
    'Overused words in this scene',
  );
});

test('a disabled extension offers no command', () => {
  store.extensions.setEnabled('point-of-view', false);
  expect(listTitles({})).toEqual(['Overused words in this book']);
});

describe('the built-in extensions', () => {
  test('count words, without common words and Codex names', async () => {
    project.world.addEntity('character', 'Tam Reddle');
    const {rows} = await runCommand(store, 'Overused words in this book');
    expect(rows).toEqual([
      ['bell', 4, 2000],
      ['tide', 3, 1500],
    ]);
  });

  test('count the words of the current scene alone', async () => {
    const {rows} = await runCommand(store, 'Overused words in this scene', {
      sceneId: scenes[1].id,
    });
    expect(rows).toEqual([['bell', 4, 5000]]);
  });

  test('share the words among points of view', async () => {
    const povEntityId = project.world.addEntity('character', 'Tam');
    project.manuscript.updateScene(scenes[1].id, {povEntityId});
    const {rows} = await runCommand(store, 'Words by point of view');
    expect(rows).toEqual([
      ['Not set', 1, 12, 60],
      ['Tam', 1, 8, 40],
    ]);
  });

  test('list a scene whose point of view no longer exists', async () => {
    const povEntityId = project.world.addEntity('character', 'Tam');
    project.manuscript.updateScene(scenes[0].id, {povEntityId});
    project.manuscript.updateScene(scenes[1].id, {povEntityId: 'deleted'});
    const {rows} = await runCommand(store, 'Scenes without a point of view');
    expect(rows.map(row => row.sceneId)).toEqual([scenes[1].id]);
  });

  test.each([
    'Overused words in this book',
    'Words by point of view',
    'Scenes without a point of view',
  ])('give an empty result in a project with no book: %s', async title => {
    await store.openProject(await store.library.createProject('Empty'));
    expect(await runCommand(store, title)).toMatchObject({isEmpty: true});
  });
});

test('every command in docs/extensions.md gives a result', async () => {
  const entityId = project.world.addEntity('character', 'Ilse');
  const blocks = readFileSync('docs/extensions.md', 'utf8').match(
    /(?<=```json\n)[^`]+/g,
  );
  const commands = blocks
    .map(block => JSON.parse(block))
    .flatMap(data => data.commands ?? [data]);
  await importManifest(store, buildManifest({}, {commands}));
  const results = await Promise.all(
    commands.map(({title}) =>
      runCommand(store, title, {sceneId: scenes[0].id}),
    ),
  );
  expect(results).toMatchObject([
    {text: 'Saga has 20 words in 2 scenes.'},
    {rows: [['Chapter 1', 2, 20]]},
    {
      rows: [
        {title: 'Bell', detail: '8 words'},
        {title: 'Dock', detail: '12 words'},
      ],
    },
    {rows: [{title: 'Ilse', entityId}]},
  ]);
});
