// Workers inherit the zone. New York observes daylight saving time, which the rules must survive.
process.env.TZ = 'America/New_York';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  clearMocks: true,
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/{screens,device}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupPlatform.ts'],
}));

module.exports = {
  // The first screen test of a run compiles React Native.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/__tests__/unit/**/*.test.ts'],
    },
    ...platformProjects,
  ],
};
