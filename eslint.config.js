import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** Packages with native code. Only `mobile/src/device/` may import them. */
const NATIVE_MODULES = {
  regex:
    '^(expo-(audio|background-task|brightness|camera|crypto|file-system|keep-awake|local-authentication|location|' +
    'notifications|secure-store|task-manager)|react-native-(maps|passkeys|webview|zip-archive)|' +
    '@react-native-firebase|@react-native-async-storage|@react-native-community/netinfo)',
  message: 'Native modules belong in mobile/src/device/.',
};
const ZOD_AT_RUN_TIME = {
  regex: '^(zod|luxon|@library/domain/schemas/)',
  allowTypeImports: true,
  message: 'The app imports only the types, to keep its bundle small.',
};

/** Layers are listed outermost first. A folder may import from its own layer and from those after it. */
function oneWay(root, layers, alsoBanned = () => []) {
  return layers.flatMap((layer, depth) =>
    layer.map((folder) => {
      const outer = layers.slice(0, depth).flat();
      const upward = {
        regex: `^(\\.\\./)+(${outer.join('|')})/`,
        message: `${folder}/ may not import an outer layer.`,
      };
      const patterns = [...(depth ? [upward] : []), ...alsoBanned(folder)];
      return { files: [`${root}/${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
    }),
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/generated/',
    '**/fixtures/',
    'data/',
    '.cache/',
    'test-results/',
    'mobile/{.expo,ios,android}/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{mobile,console}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['mobile/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  oneWay('server/src', [
    ['commands'],
    ['demo'],
    ['routes'],
    ['http'],
    ['services'],
    ['search'],
    ['repositories'],
    ['db', 'formats'],
    ['system'],
  ]),
  oneWay('console/src', [['pages'], ['components'], ['hooks'], ['api']]),
  oneWay(
    'mobile/src',
    [['navigation'], ['screens'], ['components'], ['hooks'], ['stores', 'api'], ['device'], ['theme', 'wording']],
    (folder) => (folder === 'device' ? [ZOD_AT_RUN_TIME] : [ZOD_AT_RUN_TIME, NATIVE_MODULES]),
  ),
);
