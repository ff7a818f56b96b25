const babelTransform = ['babel-jest', { configFile: require.resolve('./babel.config.js') }];

/** Packages that publish only untranspiled or ES module code. */
const transformedPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  'lucide-react-native',
  'standard-navigation',
  '@shopify',
  'd3-.*',
  'internmap',
];

const commonOptions = {
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')})/)`, '/generated/'],
  modulePathIgnorePatterns: ['<rootDir>/.venv', '<rootDir>/dev/dist', '<rootDir>/dist'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...commonOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]s$': babelTransform },
  };
}

function createComponentProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { ...babelTransform[1], caller }] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupComponentTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,scripts,plugins}/**/*.test.ts']),
    createComponentProject('ios'),
    createComponentProject('android'),
    createNodeProject('engine', ['<rootDir>/test/engine/**/*.test.ts']),
    // It needs pdflatex, so `npm test` leaves it to `npm run test:latex`.
    createNodeProject('latex', ['<rootDir>/test/latex/**/*.test.ts']),
  ],
};
