const TEST_FILE = '\\.(test|spec)\\.tsx?$';
const FOUNDATION = ['services', 'i18n', 'model'];

/** The other directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'state', 'ui', 'content', 'engine', ...FOUNDATION],
  features: ['state', 'ui', 'validation', 'content', 'engine', ...FOUNDATION],
  validation: ['content', 'engine', 'model'],
  state: FOUNDATION,
  ui: FOUNDATION,
  content: FOUNDATION,
  engine: FOUNDATION,
  storage: FOUNDATION,
  platform: ['storage', ...FOUNDATION],
  services: ['model'],
  i18n: ['model'],
  model: [],
};

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
      name: `import-direction-${directory}`,
      from: { path: `^src/${directory}/`, pathNot: TEST_FILE },
      to: { path: '^src/', pathNot: `^src/(${[directory, ...allowed].join('|')})/` },
    })),
    {
      name: 'implementations-only-from-entry-points',
      from: { path: '^src/[^/]+$', pathNot: TEST_FILE },
      to: { path: '^src/(storage|platform)/' },
    },
    {
      name: 'engine-without-frameworks',
      from: { path: '^src/(engine|model)/', pathNot: TEST_FILE },
      to: { path: 'node_modules/(@types/)?@?(react|expo)', reachable: true },
    },
    {
      name: 'no-tooling-in-app',
      from: { path: '^(src/|index\\.ts$)', pathNot: TEST_FILE },
      to: { path: '^(dev|harness|e2e|scripts)/' },
    },
    {
      name: 'no-circular-imports',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
