// The window and clock-change tests are written for this zone.
process.env.TZ = 'Europe/Paris';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/phone/**/*.test.js`],
  setupFiles: ['<rootDir>/tests/setup.js', '<rootDir>/tests/phone/setup.js'],
  // Many packages ship JSX or ES modules. Only Babel is left out: it cannot compile itself as it loads.
  transformIgnorePatterns: ['/node_modules/(@babel/|babel-|@react-native/babel-)'],
});

export default {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/tests/{rules,services,face-reader,project}/**/*.test.js'],
      setupFiles: ['<rootDir>/tests/setup.js'],
      transformIgnorePatterns: ['/node_modules/(?!(kdbush|geokdbush|tinyqueue)/)'],
    },
    phone('ios'),
    phone('android'),
  ],
};
