module.exports = {
  testMatch: ['<rootDir>/{src,server,tools,art}/**/*.test.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
  setupFiles: ['<rootDir>/tools/testing/seed.ts'],
};
