const ES_MODULE_PACKAGES = [
  'syllable',
  'nanoid',
  'd3-.*',
  'markdown-it',
  'entities',
  'diff',
  'js-yaml',
];

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
