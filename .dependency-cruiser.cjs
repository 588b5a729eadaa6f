const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const tests = '\\.test\\.tsx?$';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'rules-are-pure',
      { path: '^packages/rules/src/', pathNot: tests },
      { pathNot: ['^packages/rules/', 'node_modules/(kdbush|geokdbush|flatbush|flatqueue)/'] },
    ),
    forbid(
      'apps-are-strangers',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'features-sit-on-top',
      { path: '^apps/[^/]+/src/(platform|db|http|ui|api|i18n)/', pathNot: tests },
      { path: '^apps/[^/]+/src/(features|app|cli)/' },
    ),
    forbid(
      'features-know-no-shell',
      { path: '^apps/[^/]+/src/features/', pathNot: tests },
      { path: '^apps/[^/]+/src/(app|cli)[/.]' },
    ),
    forbid(
      'server-neighbours-through-service',
      { path: '^apps/server/src/features/([^/]+)/', pathNot: tests },
      {
        path: '^apps/server/src/features/',
        pathNot: ['/features/$1/', '/features/[^/]+/service\\.ts$'],
      },
    ),
    forbid(
      'client-neighbours-through-queries-or-parts',
      { path: '^apps/(phone|office)/src/features/([^/]+)/', pathNot: tests },
      {
        path: '^apps/$1/src/features/',
        pathNot: ['/features/$2/', '/features/[^/]+/(queries|parts)\\.tsx?$'],
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/(dist|\\.cache|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.web.ts', '.web.tsx', '.js', '.json'],
    },
  },
};
