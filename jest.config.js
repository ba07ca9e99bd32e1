const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@reduxjs',
  '@hookform',
  'react-redux',
  'immer',
  'd3-[^/]+',
  'internmap',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/app'],
    moduleNameMapper: { '^@testing/(.*)': '<rootDir>/dev/testing/$1' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render compiles React Native's modules when the transform cache is empty.
  testTimeout: 90_000,
};
