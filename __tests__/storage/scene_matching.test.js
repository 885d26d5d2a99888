import {matchSceneFiles} from '../../src/storage/scene_matching';

const createEntry = (filePath, headerId, hash) => ({
  filePath,
  headerId,
  hash,
  size: 1,
});

function matchPaths(knownEntries, files) {
  const {filesById, addedFiles, missingIds} = matchSceneFiles(
    new Map(Object.entries(knownEntries)),
    files,
  );
  return {
    paths: Object.fromEntries(
      [...filesById].map(([id, file]) => [id, file.filePath]),
    ),
    addedPaths: addedFiles.map(file => file.filePath),
    missingIds,
  };
}

test('a renamed and edited file matches by id', () => {
  const {paths} = matchPaths({a: createEntry('x.md', 'a', '1')}, [
    createEntry('y.md', 'a', '2'),
  ]);
  expect(paths).toEqual({a: 'y.md'});
});

test('a renamed file with no id matches by content', () => {
  const {paths} = matchPaths({a: createEntry('x.md', null, '1')}, [
    createEntry('y.md', null, '1'),
  ]);
  expect(paths).toEqual({a: 'y.md'});
});

test('two files that swapped names keep their ids', () => {
  const {paths} = matchPaths(
    {a: createEntry('x.md', 'a', '1'), b: createEntry('y.md', 'b', '2')},
    [createEntry('x.md', 'b', '2'), createEntry('y.md', 'a', '1')],
  );
  expect(paths).toEqual({a: 'y.md', b: 'x.md'});
});

test('an adopted copy does not take over the id of its missing original', () => {
  const copy = createEntry('copy.md', 'a', '2');
  const result = matchPaths({a: createEntry('x.md', 'a', '1'), b: copy}, [
    copy,
  ]);
  expect(result).toMatchObject({paths: {b: 'copy.md'}, missingIds: ['a']});
});

test('added files come in natural order', () => {
  const files = ['10.md', '2 (copy).md', '2.md'].map(path =>
    createEntry(path, null, path),
  );
  expect(matchPaths({}, files).addedPaths).toEqual([
    '2.md',
    '2 (copy).md',
    '10.md',
  ]);
});
