// Dates are shown in the phone's zone.
process.env.TZ = 'Europe/Sarajevo';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map((pattern) =>
    // These come as ES modules alone.
    pattern.replace('(?!(', '(?!(supercluster|kdbush|'),
  ),
  resolver: '<rootDir>/testing/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build'],
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 120_000 };
