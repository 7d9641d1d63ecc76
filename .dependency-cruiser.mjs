const TESTS = '\\.test\\.ts$|/testing/|^e2e/';
const packages = (...names) => `node_modules/(${names.join('|')})/`;

/** What each folder of src/ may import besides itself. */
const MAY_IMPORT = {
  baseball: [],
  device: [],
  native: ['ui', 'device', 'baseball'],
  files: ['device', 'baseball'],
  storage: ['files', 'device', 'baseball'],
  state: ['storage', 'files', 'device', 'baseball'],
  ui: ['device', 'baseball'],
  screens: ['ui', 'state', 'files', 'device', 'baseball'],
};

const layers = Object.entries(MAY_IMPORT).map(([layer, below]) => ({
  name: `${layer}-imports-downwards`,
  comment: `src/${layer} may import: ${below.join(', ') || 'no other folder'}.`,
  from: { path: `^src/${layer}/`, pathNot: TESTS },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...below].join('|')})/` },
}));

const rules = [
  ...layers,
  {
    name: 'baseball-is-pure',
    comment: 'The rules of the game know nothing of React, storage or the machine.',
    from: { path: '^src/baseball/', pathNot: TESTS },
    to: { pathNot: ['^src/', packages('date-fns', 'immer', 'pure-rand', 'zod')] },
  },
  {
    name: 'native-modules-stay-in-native',
    comment: 'They crash the browser entry. Everything else goes through the Device.',
    from: { path: '^(src|dev|tools|e2e)/', pathNot: '^src/native/' },
    to: { path: packages('expo', 'expo-[^/]+', '@expo', 'burnt', '@react-native-community') },
  },
  {
    name: 'only-the-device-entry-imports-native',
    from: { pathNot: '^(index\\.ts$|src/native/)' },
    to: { path: '^src/native/' },
  },
  {
    name: 'the-app-stands-alone',
    comment: 'The release builds with dev/, tools/ and every test deleted.',
    from: { path: '^(index\\.ts$|src/)', pathNot: TESTS },
    to: { path: ['^(dev|tools)/', `^(src|e2e)/.*(${TESTS})`] },
  },
  {
    name: 'the-app-ships-its-dependencies',
    from: { path: '^(index\\.ts$|src/)', pathNot: TESTS },
    to: { dependencyTypes: ['core', 'npm-dev'], dependencyTypesNot: ['npm'] },
  },
  { name: 'no-undeclared-packages', from: {}, to: { dependencyTypes: ['npm-no-pkg'] } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'no-orphans',
    comment: 'Nothing imports this module, and it is neither an entry point nor a test.',
    from: {},
    module: {
      path: '^(src|dev|tools|e2e)/',
      pathNot: '\\.(test|spec|d)\\.ts$|/(main|worker)\\.tsx?$',
      numberOfDependentsLessThan: 1,
    },
  },
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
