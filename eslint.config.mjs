import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const rootDirectory = import.meta.dirname;

function listChildPaths(directory) {
  const absoluteDirectory = path.resolve(rootDirectory, directory);
  return existsSync(absoluteDirectory)
    ? readdirSync(absoluteDirectory).map((name) => path.join(absoluteDirectory, name))
    : [];
}

/** Returns zones that expose each child of `sourceDirectory/groupName` only through its index.ts. */
function createIndexOnlyZones(sourceDirectory, groupName) {
  const memberPaths = listChildPaths(path.join(sourceDirectory, groupName));
  const outerPaths = listChildPaths(sourceDirectory).filter(
    (childPath) => path.basename(childPath) !== groupName,
  );
  return memberPaths
    .filter((memberPath) => path.extname(memberPath) === '')
    .map((memberPath) => ({
      target: [...outerPaths, ...memberPaths.filter((otherPath) => otherPath !== memberPath)],
      from: memberPath,
      except: ['./index.ts'],
      message: `Import ${path.basename(memberPath)} through its index.ts.`,
    }))
    .filter((zone) => zone.target.length > 0);
}

const importZones = [
  { target: './packages', from: ['./apps', './dev', './test', './bench'] },
  { target: './apps', from: ['./dev', './test', './bench'] },
  { target: './apps/server/src/infra', from: './apps/server/src/modules' },
  {
    target: ['api', 'components', 'lib', 'services'].map((name) => `./apps/mobile/src/${name}`),
    from: './apps/mobile/src/features',
  },
  ...createIndexOnlyZones('apps/mobile/src', 'features'),
  ...createIndexOnlyZones('apps/server/src', 'modules'),
];

const NATIVE_RUNTIME_MESSAGE = 'Browsers and Node have this, but Hermes or React Native may not.';

const nonNativeGlobals = [
  'Buffer',
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'window',
].map((name) => ({ name, message: NATIVE_RUNTIME_MESSAGE }));

const nonNativeProperties = [
  ...['toSorted', 'toSpliced', 'throwIfAborted', 'isSubsetOf', 'symmetricDifference'].map(
    (property) => ({ property }),
  ),
  ...Object.entries({
    AbortSignal: ['abort', 'any', 'timeout'],
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((restriction) => ({ ...restriction, message: NATIVE_RUNTIME_MESSAGE }));

const nonNativeSyntax = [
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'iOS gives role="slider" no trait. Use accessibilityRole="adjustable".',
  },
  {
    selector:
      'JSXOpeningElement:has(> JSXAttribute[name.name="aria-modal"]):not(:has(> JSXAttribute[name.name="accessibilityViewIsModal"]))',
    message: 'A native View ignores aria-modal. Set accessibilityViewIsModal too.',
  },
  {
    selector: 'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
    message: 'A native Text ignores aria-live. Use useAnnouncement.',
  },
  {
    selector:
      ':matches(JSXText[value=/\\S/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=" "]):not(JSXElement[openingElement.name.name=/(Text|Label)$/] *)',
    message: 'A phone cannot render a string outside a Text.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/*-env.d.ts']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: path.join(rootDirectory, 'apps/mobile/tsconfig.json') },
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: rootDirectory, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@riffcue/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>: the root bundles every icon.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{apps/mobile,dev/app,test/components}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{apps/mobile,packages/contracts,packages/music}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-globals': ['error', ...nonNativeGlobals],
      'no-restricted-properties': ['error', ...nonNativeProperties],
      'no-restricted-syntax': ['error', ...nonNativeSyntax],
    },
  },
  {
    files: ['test/**', '**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
