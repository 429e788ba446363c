// Dates are shown in the phone's zone.
process.env.TZ = 'Europe/Sarajevo';
// The library's own cleanup first yields to the app's timers, outside `act`. `testing/setup.ts` unmounts at once.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map((pattern) =>
    // These come as ES modules alone.
    pattern.replace('(?!(', '(?!(supercluster|kdbush|'),
  ),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build'],
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 120_000 };
