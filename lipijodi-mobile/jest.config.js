const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const { expo } = require('./app.json');

function project(platform) {
  // What Metro tells Babel, so the tests run the code as React Compiler rewrites it for the phone.
  const supportsReactCompiler = expo.experiments.reactCompiler;
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler };
  const babel = ['babel-jest', { caller }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(sonner-native|lucide-react-native|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // On a cold cache, a file's first test waits for Babel to compile the whole app.
  testTimeout: 180_000,
};
