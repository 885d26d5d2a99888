import licenses from '../../assets/licenses/index.json';
import packageInfo from '../../package.json';

test('the licence list has every dependency at its version', () => {
  const versions = Object.fromEntries(
    licenses.libraries.map(({name, version}) => [name, version]),
  );
  expect(versions).toMatchObject(packageInfo.dependencies);
});
