// The directions that docs/architecture.md describes.

/** `layers` goes from the bottom up. Nothing imports from a layer above its own. */
function upwardImports(root, layers) {
  const pathOf = (names) => `^${root}/(${names.join('|')})(/|\\.ts)`;
  return layers.slice(0, -1).map((names, at) => ({
    name: `${names[0]}-imports-upward`,
    from: { path: pathOf(names) },
    to: { path: pathOf(layers.slice(at + 1).flat()) },
  }));
}

const rules = [
  { name: 'file-cycle', from: {}, to: { circular: true } },
  { name: 'folder-cycle', scope: 'folder', from: {}, to: { circular: true } },
  { name: 'unresolved', from: {}, to: { couldNotResolve: true, path: '^(\\.|@/|@mens-social/)' } },

  { name: 'core-stands-alone', from: { path: '^core/' }, to: { path: '^(app|server)/' } },
  { name: 'node-only-on-the-server', from: { path: '^(core|app)/' }, to: { dependencyTypes: ['core'] } },
  { name: 'app-and-server-apart', from: { path: '^(app|server)/' }, to: { path: '^(app|server)/', pathNot: '^$1/' } },

  {
    name: 'plumbing-knows-a-feature',
    from: { path: '^server/src/((db|http|realtime)/|[^/]+$)', pathNot: '^server/src/server\\.ts' },
    to: { path: '^server/src/[^/]+/', pathNot: '^server/src/(db|http|realtime)/' },
  },
  {
    name: 'sync-knows-a-feature',
    from: { path: '^server/src/sync/' },
    to: { path: '^server/src/[^/]+/', pathNot: '^server/src/(db|http|realtime|users|sync)/' },
  },
  {
    name: 'feature-imports-the-assembly',
    from: { path: '^server/src/', pathNot: '^server/src/cli/' },
    to: { path: '^server/src/(server\\.ts|cli/)' },
  },

  ...upwardImports('app/src', [
    ['utils', 'theme', 'routes'],
    ['platform'],
    ['api'],
    ['sync'],
    ['store'],
    ['queries'],
    ['notifications', 'migrations'],
    ['hooks'],
    ['components'],
    ['screens'],
    ['navigation'],
    ['launch', 'start'],
  ]),
  {
    name: 'screen-area-imports-another',
    from: { path: '^app/src/screens/([^/]+)/' },
    to: { path: '^app/src/screens/', pathNot: '^app/src/screens/$1/' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: 'node_modules',
    tsConfig: { fileName: 'tsconfig.json' },
    // An import of types counts too.
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
