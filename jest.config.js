/** Packages that give React Native untranspiled source, ES modules or assets. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'lucide-react-native',
  'sonner-native',
  'nbtify',
  'mutf-8',
  'dejavu-fonts-ttf',
];

/** Extends jest-expo's preset for `platform`. Files named `*.test.<platform>.ts` run only on that platform. */
function createProject(platform) {
  const { transform, haste, moduleFileExtensions, moduleNameMapper, setupFiles } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const { '\\.[jt]sx?$': babelTransform, ...assetTransforms } = transform;
  const babelOptions = {
    ...babelTransform[1],
    presets: ['babel-preset-expo'],
    // Metro implements `import()`, so the preset leaves it untransformed.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    displayName: platform,
    haste,
    moduleFileExtensions,
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro follows this entry point's "react-native" field to the source. The compiled file lacks worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    roots: ['<rootDir>/tests/native'],
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    transform: { ...assetTransforms, '\\.(m?js|jsx|tsx?)$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    // Skia's environment replaces React Native's, which sets these conditions.
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFiles: [
      ...setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first test of a file also transpiles React Native and the app.
  testTimeout: 600_000,
};
