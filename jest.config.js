// The window and clock-change tests are written for this zone.
process.env.TZ = 'Europe/Paris';

// Name prefixes of the packages that ship JSX or ES modules. Compiling every package would
// take in Babel's own, which crashes on a cold cache.
const UNCOMPILED = [
  '@?expo',
  '@?react-native(?!/babel)',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
  'kdbush',
  'geokdbush',
  'tinyqueue',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNCOMPILED.join('|')})`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/phone/**/*.test.js`],
  setupFiles: ['<rootDir>/tests/setup.js', '<rootDir>/tests/phone/setup.js'],
  transformIgnorePatterns,
});

export default {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/tests/{rules,services,face-reader,project}/**/*.test.js'],
      setupFiles: ['<rootDir>/tests/setup.js'],
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
