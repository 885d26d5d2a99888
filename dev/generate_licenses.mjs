// Writes assets/licenses/index.json, which the Licences screen shows: the fonts,
// the direct dependencies, and each package in the bundles of `npm run bundle`.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';

const LICENSES_DIRECTORY = 'assets/licenses';
const FONT_NAMES = ['Inter', 'Literata'];
const SOURCE_MAP_PATHS = ['ios', 'android'].map(
  platformName => `build/bundles/${platformName}.jsbundle.map`,
);
const PACKAGE_PATH_PATTERN =
  /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

const readText = path =>
  readFileSync(path, 'utf8').replaceAll('\r\n', '\n').trim();
const readJson = path => JSON.parse(readText(path));

function listPackagePaths() {
  const bundledPaths = SOURCE_MAP_PATHS.flatMap(path => readJson(path).sources)
    .map(
      source => source.replaceAll('\\', '/').match(PACKAGE_PATH_PATTERN)?.[0],
    )
    .filter(Boolean);
  const directPaths = Object.keys(readJson('package.json').dependencies).map(
    name => `node_modules/${name}`,
  );
  return [...new Set([...bundledPaths, ...directPaths])];
}

function describePackage(packagePath) {
  const {name, version, license, licenses} = readJson(
    `${packagePath}/package.json`,
  );
  const fileName = readdirSync(packagePath).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName ? readText(`${packagePath}/${fileName}`) : null;
  return {name, version, license: license ?? licenses[0].type, text};
}

const fonts = FONT_NAMES.map(name => ({
  name,
  license: 'SIL Open Font License 1.1',
  text: readText(`${LICENSES_DIRECTORY}/${name}-OFL.txt`),
}));
const libraries = listPackagePaths()
  .map(describePackage)
  .sort((left, right) => left.name.localeCompare(right.name, 'en'));

writeFileSync(
  `${LICENSES_DIRECTORY}/index.json`,
  `${JSON.stringify({fonts, libraries}, null, 2)}\n`,
);
