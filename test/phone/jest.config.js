const ES_MODULE_PACKAGES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'unicode-segmenter',
  'uuid',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/../..`,
    roots: ['<rootDir>/test/phone'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setUpPhone.js'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
