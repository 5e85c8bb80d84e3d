// A zone far from the co-op's, so that a screen which leans on the phone's zone fails.
process.env.TZ = 'America/Los_Angeles';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allowed, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      allowed.replace('(?!(', '(?!(sonner-native|lucide-react-native|'),
      ...otherPatterns,
    ],
    moduleNameMapper: { '^@/(.*)': '<rootDir>/src/$1', '^@assets/(.*)': '<rootDir>/assets/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/kit/setup.js'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  // Generous, because a slow machine must not fail a test: speed is for the benchmarks.
  testTimeout: 180_000,
};
