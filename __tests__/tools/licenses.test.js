import licenses from '../../assets/licenses/index.json';
import packageInfo from '../../package.json';

// A package can be bundled in two versions, as nanoid is.
test('the licence list has every dependency at its version', () => {
  const listedIds = licenses.libraries.map(
    ({name, version}) => `${name}@${version}`,
  );
  const expectedIds = Object.entries(packageInfo.dependencies).map(
    ([name, version]) => `${name}@${version}`,
  );
  expect(listedIds).toEqual(expect.arrayContaining(expectedIds));
});
