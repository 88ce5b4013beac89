const appLayers = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'];
const appBase = 'theme|utils|i18n|config|constants';
const notTests = '__tests__';

const downwardOnly = [...appLayers.slice(1), `(${appBase})`].map((layer, index) => ({
  name: `app-imports-only-go-down-${index + 1}`,
  severity: 'error',
  from: { path: `^app/src/${layer}/`, pathNot: notTests },
  to: { path: `^app/src/(${appLayers.slice(0, index + 1).join('|')})/` },
}));

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'resolvable', severity: 'error', from: {}, to: { couldNotResolve: true } },
    {
      name: 'core-is-pure',
      severity: 'error',
      from: { path: '^core/', pathNot: notTests },
      to: { path: '^(app|server|bench|e2e)/' },
    },
    {
      name: 'core-does-no-io',
      severity: 'error',
      from: { path: '^core/', pathNot: notTests },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'app-and-server-stay-apart',
      severity: 'error',
      from: { path: '^(app|server)/', pathNot: notTests },
      to: { path: '^(app|server|bench|e2e)/', pathNot: '^$1/' },
    },
    ...downwardOnly,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/aliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
