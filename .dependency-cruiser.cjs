const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-documents/picker',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-zip-archive',
];

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport('domain-is-independent', { path: '^domain/' }, { path: '^(app|server)/' }),
    forbidImport(
      'domain-has-no-io',
      { path: '^domain/src', pathNot: '\\.test\\.ts$' },
      { dependencyTypes: ['core'] },
    ),
    forbidImport('app-does-not-import-server', { path: '^app/' }, { path: '^server/' }),
    forbidImport('server-does-not-import-app', { path: '^server/' }, { path: '^app/' }),
    forbidImport(
      'release-code-does-not-import-dev-or-test',
      { path: '^(app/index|(app|server|domain)/src/)', pathNot: '\\.test\\.tsx?$' },
      { path: '^(app|server|domain)/(dev|test)/' },
    ),
    forbidImport(
      'only-device-imports-native-packages',
      { path: '^app/', pathNot: '^app/(src/device|modules)/' },
      { path: [`node_modules/(${NATIVE_ONLY_PACKAGES.join('|')})/`, '^app/modules/'] },
    ),
    forbidImport(
      'only-entry-points-import-device',
      { pathNot: '^app/(src/device/|index\\.ts|dev/deviceEntry\\.ts)' },
      { path: '^app/src/device/' },
    ),
    forbidImport(
      'features-are-independent',
      { path: '^app/src/features/([^/]+)/' },
      { path: '^app/src/features/', pathNot: '^app/src/features/$1/' },
    ),
    forbidImport(
      'only-navigation-composes-features',
      { path: '^app/src/', pathNot: '^app/src/(features|navigation)/' },
      { path: '^app/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/dev/preview/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
