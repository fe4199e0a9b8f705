module.exports = {
  forbidden: [
    {
      name: 'no-directory-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    includeOnly: '^src/[^/]+/',
    exclude: ['\\.test\\.ts$', '/testing/'],
    tsPreCompilationDeps: true,
  },
};
