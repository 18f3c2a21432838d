import { noDirectoryCycles } from './noDirectoryCycles.mjs';
import { TEST_FILES } from './testFiles.mjs';

const DEV_CODE = {
  regex: '^@poppet/(dev|e2e|benchmarks)|(^|/)(dev|testing)/',
  message: 'Production code must not import development or test code.',
};
const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only mobile/src/api imports firebase.' };
const NATIVE_LIBRARIES = {
  regex:
    '^(@notifee/|@dr.pogodin/|expo-(audio|keep-awake|media-library|haptics|notifications|sms|task-manager|image-manipulator)$|react-native-(contacts|image-picker|permissions|share)$)',
  message: 'Only mobile/src/services/native imports a native-only library.',
};
const NATIVE_ADAPTERS = {
  regex: '^\\..*/native/',
  message: 'Only an entry point imports a native adapter. Use the service interface.',
};
const LARGE_MODULES = {
  regex: '^(lucide-react-native|date-fns|zod)$',
  allowTypeImports: true,
  message: 'This module is too large for the app bundle. Import a single icon or function.',
};
const NAVIGATION = {
  regex: '^\\..*/navigation/',
  message: 'Only App imports the navigators. Route types are in mobile/src/routing.',
};
const SCREENS = { regex: '/screens/', message: 'Only mobile/src/navigation imports a screen.' };
const COMPONENTS = { regex: '^\\..*/components/', message: 'A hook must not import a component.' };
const INTERFACE = {
  regex: '^\\..*/(components|hooks|navigation|routing)/',
  message: 'This layer must not import the user interface.',
};
const STATE = {
  regex: '^\\..*/state/|^@reduxjs/|^react-redux$',
  message: 'This layer must not import the Redux state.',
};
const API = { regex: '^\\..*/api/', message: 'This layer must not import the API.' };
const PLATFORM_CODE = {
  regex: '^(@poppet/|react|expo|@?firebase|node:)',
  message: 'core runs in the app and on the server, so it imports no platform code.',
};
const APP_AND_SERVER_CODE = {
  regex: '^(@poppet/(?!core$)|react|expo|@reduxjs/|@?firebase|node:)',
  message: 'animation runs in the app and on the server, so it imports no platform code.',
};
const CONTENT = { regex: '/content/', message: 'The engine must not import the content.' };

const APP_PATTERNS = [DEV_CODE, LARGE_MODULES, NATIVE_ADAPTERS];
const PORTABLE_PATTERNS = [...APP_PATTERNS, FIREBASE, NATIVE_LIBRARIES];
const UPPER_LAYERS = [SCREENS, INTERFACE, STATE];

function forbidImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// The last entry that matches a file replaces the earlier ones.
export const importBoundaries = [
  {
    files: ['{core,backend,mobile}/src/**/*.{ts,tsx}', 'animation/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { poppet: { rules: { 'no-directory-cycles': noDirectoryCycles } } },
    rules: { 'poppet/no-directory-cycles': 'error' },
  },
  forbidImports('core/src', [DEV_CODE, LARGE_MODULES, PLATFORM_CODE]),
  forbidImports('animation', [DEV_CODE, LARGE_MODULES, APP_AND_SERVER_CODE]),
  forbidImports('animation/engine', [DEV_CODE, LARGE_MODULES, APP_AND_SERVER_CODE, CONTENT]),
  forbidImports('backend/src', [DEV_CODE]),
  forbidImports('mobile/src', PORTABLE_PATTERNS),
  forbidImports('mobile/src/screens', [...PORTABLE_PATTERNS, NAVIGATION]),
  forbidImports('mobile/src/components', [...PORTABLE_PATTERNS, NAVIGATION, SCREENS]),
  forbidImports('mobile/src/{hooks,routing}', [
    ...PORTABLE_PATTERNS,
    NAVIGATION,
    SCREENS,
    COMPONENTS,
  ]),
  forbidImports('mobile/src/state', [...PORTABLE_PATTERNS, SCREENS, INTERFACE]),
  forbidImports('mobile/src/components/{avatar,scene}', [
    ...PORTABLE_PATTERNS,
    NAVIGATION,
    SCREENS,
    STATE,
    API,
  ]),
  forbidImports('mobile/src/{theme,text}', [...PORTABLE_PATTERNS, ...UPPER_LAYERS, API]),
  forbidImports('mobile/src/services', [...PORTABLE_PATTERNS, ...UPPER_LAYERS]),
  forbidImports('mobile/src/services/native', [...APP_PATTERNS, ...UPPER_LAYERS, FIREBASE]),
  forbidImports('mobile/src/api', [...APP_PATTERNS, ...UPPER_LAYERS, NATIVE_LIBRARIES]),
];
