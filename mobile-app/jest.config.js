const TESTS = '<rootDir>/../test/phone';

/** Packages that ship no plain CommonJS. */
const COMPILED = ['@?react-native', '@?expo', '@react-navigation', 'standard-navigation', 'color'];

function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: [`${TESTS}/app`],
    setupFilesAfterEnv: [`${TESTS}/support/nativeModules.tsx`],
    transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
    // The phone's XMLHttpRequest is native code, so requests go through Node's http here.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  testTimeout: 600_000,
  maxWorkers: 2,
  projects: [{ displayName: 'build', roots: [`${TESTS}/build`] }, phone('ios'), phone('android')],
};
