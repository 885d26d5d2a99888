import fc from 'fast-check';
import {when} from 'mobx';
import {parseBody} from '../../src/editor/markdown/parse_body';
import {extractPlainText} from '../../src/editor/plain_text';
import {divideContent} from '../../src/storage/transfer/divide_content';
import {findDivisions} from '../../src/storage/transfer/division_points';
import {
  createTestProject,
  getSceneTitles,
  readSnapshots,
  restartApp,
  typeInScene,
} from '../support/app';
import {readBodies} from './support/transfer_driver';

const BODY = 'Ash.\n\n# Dusk\n\nBirch.\n\n* * *\n\nCedar.\n';

function createComment(markdown, quote) {
  const anchorStart = extractPlainText(markdown).indexOf(quote);
  const anchorEnd = anchorStart + quote.length;
  return {
    id: 'c',
    anchorStart,
    anchorEnd,
    quote,
    text: 'Why?',
    resolved: false,
  };
}

function divide(markdown, method, comments = []) {
  const {parts} = findDivisions(parseBody(markdown)).find(
    option => option.method === method,
  );
  return divideContent({markdown, comments}, parts);
}

const divideMarkdown = (markdown, method) =>
  divide(markdown, method).map(content => content.markdown);

async function prepareDivision(sceneBodies = {Long: BODY}) {
  const context = await createTestProject(sceneBodies);
  const sceneId = context.scenes[0].id;
  context.project.comments.add({
    id: sceneId,
    comments: [createComment(BODY, 'Cedar')],
  });
  await context.store.flush();
  return {
    ...context,
    sceneId,
    division: await context.store.transfer.createDivision(sceneId),
  };
}

describe('where a body divides', () => {
  test('a heading starts its part', () => {
    expect(divideMarkdown(BODY, 'headings')).toEqual([
      'Ash.\n',
      '# Dusk\n\nBirch.\n\n* * *\n\nCedar.\n',
    ]);
  });

  test('a scene break becomes the boundary', () => {
    expect(
      divideMarkdown('A.\r\n\r\n\r\nB.\r\n---\r\nC.', 'sceneBreaks'),
    ).toEqual(['A.\r\n\r\n\r\nB.\r\n', 'C.\r\n']);
  });

  test('only the highest level of heading that divides is used', () => {
    expect(
      divideMarkdown('# T\n## 1\nA.\n### x\nB.\n## 2\nC.', 'headings'),
    ).toEqual(['# T\n## 1\nA.\n### x\nB.\n', '## 2\nC.\n']);
  });

  test.each(['A.\n\nB.', '# T\n\nA.', 'A.\n\n* * *', '* * *\n\nA.\n\n# End'])(
    '%j has nowhere to divide',
    markdown => {
      expect(findDivisions(parseBody(markdown))).toEqual([]);
    },
  );

  test('a footnote goes with its marker, and one without a marker stays', () => {
    expect(
      divideMarkdown(
        'A.[^b]\n\n***\n\nB.[^a]\n\n[^a]: One.\n[^b]: Two.\n[^c]: Three.',
        'sceneBreaks',
      ),
    ).toEqual([
      'A.[^b]\n\n[^b]: Two.\n',
      'B.[^a]\n\n[^a]: One.\n\n[^c]: Three.\n',
    ]);
  });

  test('a comment stays on its words when footnote markers get shorter', () => {
    const markdown = `${'A.[^a] '.repeat(10)}\n\n***\n\nB.[^a] Cedar[^a] fell.\n\n[^a]: Note.`;
    const [, part] = divide(markdown, 'sceneBreaks', [
      createComment(markdown, 'Cedar¹² fell'),
    ]);
    expect(part.comments).toEqual([
      createComment(part.markdown, 'Cedar² fell'),
    ]);
  });

  test('a comment across a boundary stays with its start', () => {
    const [part] = divide(BODY, 'headings', [
      createComment(BODY, 'sh.\n\nDusk'),
    ]);
    expect(part.comments).toEqual([createComment(BODY, 'sh.')]);
  });

  test('a detached comment stays in the first part', () => {
    const comment = {...createComment(BODY, 'Cedar'), quote: 'Gone'};
    expect(divide(BODY, 'headings', [comment])[0].comments).toEqual([comment]);
  });

  test('no division changes a paragraph, a footnote or the number of comments', () => {
    const lines = [
      '',
      '',
      'Ash *fell*.',
      'B.[^a]',
      '\tC.[^b]',
      '> D.[^c]',
      '# E',
      '## F[^a]',
      '***',
      '[^a]: G.',
      '[^b]: H.',
      '[^a]: I.',
    ];
    const describeBlocks = markdown =>
      parseBody(markdown)
        .filter(({style}) => style !== 'sceneBreak')
        .map(({style, runs}) => [
          style,
          runs.map(run => run.footnote?.text ?? run.text),
        ]);
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...lines), {maxLength: 30, size: 'max'}),
        fc.nat(),
        (bodyLines, offset) => {
          const markdown = bodyLines.join('\n');
          const text = extractPlainText(markdown);
          const comments = [
            createComment(markdown, text.substr(offset % text.length, 4)),
          ];
          for (const {parts} of findDivisions(parseBody(markdown))) {
            const contents = divideContent({markdown, comments}, parts);
            expect(
              contents.flatMap(content => describeBlocks(content.markdown)),
            ).toEqual(describeBlocks(markdown));
            expect(contents.flatMap(content => content.comments)).toHaveLength(
              1,
            );
          }
        },
      ),
      {seed: 5, numRuns: 400},
    );
  });
});

describe('dividing a scene', () => {
  test('it is offered above 10,000 words, until the writer declines', async () => {
    const {store, scenes} = await createTestProject({
      A: 'a '.repeat(10000),
      B: 'a '.repeat(10001),
    });
    const listOffers = () =>
      scenes.map(scene => store.transfer.shouldOfferDivision(scene));
    const offers = listOffers();
    store.transfer.declineDivision(scenes[1].id);
    expect([offers, listOffers()]).toEqual([
      [false, true],
      [false, false],
    ]);
  });

  test('the new scenes follow the original, titled by their headings', async () => {
    const {store, division} = await prepareDivision({Long: BODY, Next: 'Z.'});
    await division.divide('all');
    expect(getSceneTitles((await restartApp(store)).project)).toEqual([
      'Long',
      'Dusk',
      'Dusk (2)',
      'Next',
    ]);
  });

  test('each scene is saved with its own text', async () => {
    const {store, division} = await prepareDivision();
    await division.divide('all');
    expect(await readBodies(await restartApp(store))).toEqual([
      'Ash.\n',
      '# Dusk\n\nBirch.\n',
      'Cedar.\n',
    ]);
  });

  test('a comment moves to the scene with its words', async () => {
    const {store, division} = await prepareDivision();
    await division.divide('all');
    const {scenes} = (await restartApp(store)).project.manuscript;
    expect(scenes.map(scene => scene.openCommentCount)).toEqual([0, 0, 1]);
  });

  test('the new scenes take the details of the original', async () => {
    const {project, sceneId, division} = await prepareDivision();
    project.manuscript.updateScene(sceneId, {tags: ['heist']});
    await division.divide('headings');
    expect(project.manuscript.scenes[1].tags).toEqual(['heist']);
  });

  test('the whole text is kept as a snapshot', async () => {
    const {project, sceneId, division} = await prepareDivision();
    await division.divide('all');
    expect(await readSnapshots(project, sceneId)).toEqual([
      {label: 'Before dividing', body: BODY},
    ]);
  });

  test('nothing changes if the snapshot cannot be written', async () => {
    const {store, projectFs, division} = await prepareDivision();
    projectFs.setStorageFull(true);
    await expect(division.divide('all')).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
    expect(await readBodies(store)).toEqual([BODY]);
  });

  test('it is refused if the text changed after the preview', async () => {
    const {project, sceneId, division} = await prepareDivision();
    await typeInScene(project, sceneId, '!');
    await expect(division.divide('all')).rejects.toMatchObject({
      code: 'divideOutdated',
    });
  });

  test.each(['crash', 'storageFull'])(
    'after a %s at any write, the scenes hold every word and the comment',
    async type => {
      for (
        let mutationIndex = 0, hasFailed = true;
        hasFailed;
        mutationIndex++
      ) {
        const {store, projectFs, division} = await prepareDivision();
        const faultCount = projectFs.mutationCount + mutationIndex;
        projectFs.injectFault({mutationIndex, type});
        await division.divide('all').catch(() => {});
        hasFailed = projectFs.mutationCount > faultCount;
        const restartedStore = await restartApp(store);
        const {scenes} = restartedStore.project.manuscript;
        const words = (await readBodies(restartedStore)).join().match(/\w+/g);
        expect([...new Set(words)].sort()).toEqual([
          'Ash',
          'Birch',
          'Cedar',
          'Dusk',
        ]);
        expect(scenes.some(scene => scene.openCommentCount > 0)).toBe(true);
      }
    },
  );

  /** Fills the disk between the snapshot and the first new scene. */
  async function divideOnFullDisk() {
    const context = await prepareDivision();
    const {project, projectFs, division} = context;
    when(
      () => project.manuscript.scenes.length > 1,
      () => projectFs.setStorageFull(true),
    );
    await division.divide('sceneBreaks');
    return context;
  }

  test('a division that met a full disk finishes once there is space', async () => {
    const {store, projectFs} = await divideOnFullDisk();
    projectFs.setStorageFull(false);
    await store.flush();
    expect(await readBodies(await restartApp(store))).toEqual([
      'Ash.\n\n# Dusk\n\nBirch.\n',
      'Cedar.\n',
    ]);
  });

  test('text typed while a division waits for space is kept', async () => {
    const {store, projectFs, project, sceneId} = await divideOnFullDisk();
    await typeInScene(project, sceneId, ' Elm');
    projectFs.setStorageFull(false);
    await store.flush();
    const [body] = await readBodies(await restartApp(store));
    expect(body).toContain('Cedar. Elm');
  });
});
