import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'app/api/schema.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { '@typescript-eslint/consistent-type-imports': 'error', eqeqeq: 'error' } },
  {
    files: ['app/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/**', 'index.js'],
    ignores: ['**/*.test.*'],
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }] },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  }
);
