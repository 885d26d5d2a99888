import {SceneSnapshots} from '../../src/storage/snapshots';

const HOUR_MS = 60 * 60 * 1000;

// Each earlier version is the present text with `edits` undone.
const VERSIONS = [
  {ageHours: 200, label: 'First draft', paragraphCount: 4, edits: []},
  {ageHours: 27, paragraphCount: 6, edits: [['like washing', 'limply']]},
  {
    ageHours: 3,
    label: 'Before the big cut',
    edits: [
      ['without a storm to cover it', 'very quietly'],
      [
        'instead of being afraid.',
        'instead of being afraid, and always had been, ever since she was small.',
      ],
    ],
  },
  {
    ageHours: 1,
    edits: [['A crab was walking down it.', 'It was very strange.']],
  },
];

const COMMENTS = {
  'hung straight down the wall like washing':
    'Keep this. The last book should answer it.',
  'It was what she did instead of being afraid.':
    'Too neat? Let the reader find this out in the drain.',
};

/** Gives the opening scene earlier versions and comments. */
export async function addSampleHistory(project) {
  const [scene] = project.manuscript.scenes;
  const body = await project.texts.readBody(scene.id);
  const snapshots = new SceneSnapshots(project.directory, scene.id);
  for (const {ageHours, label, paragraphCount, edits} of VERSIONS) {
    const markdown = edits
      .reduce(
        (text, [newText, oldText]) => text.replace(newText, oldText),
        body,
      )
      .split('\n\n')
      .slice(0, paragraphCount)
      .join('\n\n');
    const time = Date.now() - ageHours * HOUR_MS;
    await project.queue.run(() =>
      snapshots.add({markdown, comments: []}, {label, time}),
    );
  }

  const {buffer} = await project.documents.openScene(scene.id);
  const comments = Object.entries(COMMENTS).map(([quote, text], index) => {
    const anchorStart = buffer.text.indexOf(quote);
    const anchorEnd = anchorStart + quote.length;
    return {id: `comment-${index}`, anchorStart, anchorEnd, quote, text};
  });
  project.comments.add({id: scene.id, comments});
}
