import {inspectDirectory} from '../../dev/inspect/inspect_directory';

const directory = {
  name: 'Notes',
  files: {
    'One/10.md': 'Last.',
    'One/2.md': '---\ntitle: Part 2: Ash\n---\nKeep *me*.',
  },
};

test('inspect describes the scenes in manuscript order', async () => {
  expect((await inspectDirectory(directory)).scenes).toEqual([
    {
      title: '2',
      chapterTitle: 'One',
      wordCount: 2,
      text: 'Keep me.',
      warningMessage: expect.stringContaining('front matter'),
      fileText: directory.files['One/2.md'],
    },
    expect.objectContaining({title: '10', warningMessage: null}),
  ]);
});

test('inspect types a new paragraph with the chosen punctuation', async () => {
  const {scenes} = await inspectDirectory(directory, {
    inputText: '"Kot"',
    preset: 'pl',
  });
  expect(scenes[1].fileText).toContain('Last.\n\n„Kot”');
});
