// The import rules of docs/architecture.md.

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const PHONE_LAYERS = ['navigation', 'screens', 'hooks', 'stores', 'offline', 'api'];

const phoneLayerRules = PHONE_LAYERS.slice(1).map((layer, index) =>
  forbid(
    `${layer}-imports-downward`,
    { path: `^frontend/src/${layer}/` },
    { path: `^frontend/src/(${PHONE_LAYERS.slice(0, index + 1).join('|')})/` },
  ),
);

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('imports-resolve', {}, { couldNotResolve: true }),
    forbid(
      'rules-stand-alone',
      { path: '^rules/', pathNot: '\\.test\\.js$' },
      { pathNot: '^(rules|node_modules/marked)/' },
    ),
    forbid(
      'phone-and-server-share-only-rules',
      { path: '^(frontend|backend)/' },
      { path: '^(frontend|backend|content)/', pathNot: '^$1/' },
    ),
    forbid('dev-is-not-shipped', { pathNot: '^(dev|test|bench)/' }, { path: '^(dev|test|bench)/' }),
    forbid(
      'domains-meet-at-services',
      { path: '^backend/apps/([^/]+)/' },
      { path: '^backend/apps/', pathNot: ['^backend/apps/$1/', '/service\\.js$'] },
    ),
    forbid(
      'only-routes-see-requests',
      { path: '^backend/apps/', pathNot: '([rR]outes|index)\\.js$' },
      {
        path: [
          '^node_modules/express/',
          '^backend/server/guards',
          '^backend/apps/.*[rR]outes\\.js$',
        ],
      },
    ),
    ...phoneLayerRules,
    forbid(
      'components-take-props',
      { path: '^frontend/src/components/' },
      { path: `^frontend/src/(${PHONE_LAYERS.join('|')})/` },
    ),
    forbid(
      'phone-logic-runs-in-node',
      { path: '^frontend/src/(api|offline|stores)/' },
      { path: ['^node_modules/@?(react|expo)', '^frontend/src/components/'] },
    ),
    forbid(
      'only-entries-import-adapters',
      {
        path: '^(frontend|backend)/',
        pathNot: ['^(frontend|backend)/index\\.js$', '^backend/commands/', '/adapters/'],
      },
      { path: '^(frontend/src|backend)/adapters/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|\\.cache|\\.expo)/|^content/questions/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module'],
    },
  },
};
