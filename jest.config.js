// These packages ship ES modules or JSX, so Babel must transform them.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'burnt',
  'lucide-react-native',
  'moti',
  'tinybase',
];

function createProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/output/'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [createProject('android', ['test']), createProject('ios', ['test/screens', 'test/acceptance'])],
};
