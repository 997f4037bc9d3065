// Times read differently when the device's zone is not the site's.
process.env.TZ = 'UTC';

// Packages that ship ES modules or JSX, and so need Babel.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'd3-',
  'internmap',
  'standard-navigation',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = Object.entries(preset.transform).find(([files]) => new RegExp(files).test('a.js'));
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': babel[1] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
