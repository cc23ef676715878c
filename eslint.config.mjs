import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'src must not import tooling.',
};
const DEVICE = { regex: '/device/', message: 'Only index.js imports src/core/device.' };
const COMPONENTS = { regex: '/components/', message: 'Imports point from components to core.' };
const CORE = { regex: '/core/', message: 'Imports point from core to config.' };
const REACT = {
  regex: '(^|/|@|-)react($|-)',
  message: 'Only src/components and src/core/device import React or native modules.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { curly: ['error', 'multi-line'], eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.app.json' } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] })],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['{src/components,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['src/components/**'], [TOOLING, DEVICE]),
  restrictImports(['src/core/**'], [TOOLING, DEVICE, COMPONENTS, REACT]),
  restrictImports(['src/core/device/**'], [TOOLING, COMPONENTS]),
  restrictImports(['src/config/**'], [TOOLING, COMPONENTS, CORE, REACT]),
);
