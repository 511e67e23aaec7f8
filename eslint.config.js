const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const toolingImports = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|bench)(/|$)',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const platformImports = {
  regex: '^\\.{1,2}/(.*/)?(platform|modules)(/|$)',
  message: 'Only the entry points import src/platform. Use an interface from src/services.',
};
const frameworkImports = {
  regex: '^(react|expo|@expo|moti|burnt)',
  message: 'src/domain and src/counting must not import React, React Native or Expo.',
};
const outerLayerImports = {
  regex: '^\\.\\./(.*/)?(app|components|screens|services|storage|transfer|workout)/',
  message: 'src/domain and src/counting must not import another layer.',
};
const iconBarrelImport = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import single icons from lucide-react-native/icons/<name>: the index bundles every icon.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'output', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks these, and follows the package exports that the import plugin cannot resolve.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  restrictImports(['src/**'], [toolingImports, platformImports, iconBarrelImport]),
  restrictImports(['index.tsx', 'src/platform/**'], [toolingImports]),
  restrictImports(
    ['src/domain/**', 'src/counting/**'],
    [toolingImports, platformImports, frameworkImports, outerLayerImports],
  ),
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Browser-only code belongs in dev/.' },
      ],
    },
  },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name="jest"][callee.property.name="mock"] > Literal[value=/^\\./]',
          message: "Pass a fake service instead of mocking the project's own module.",
        },
      ],
    },
  },
]);
