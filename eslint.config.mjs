import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/testing/**', 'e2e/**'];

// Chromium has all of these, so no test here would notice that a tablet does not.
const message = 'Hermes, the JavaScript engine on the device, cannot be relied on for this.';

const ALSO_ON_A_DEVICE = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
];
const MISSING_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.node }),
  'FinalizationRegistry',
  'Iterator',
].filter((name) => !ALSO_ON_A_DEVICE.includes(name));

const MISSING_METHODS = ['toSorted', 'toReversed', 'toSpliced', 'isWellFormed', 'toWellFormed'];
const MISSING_STATICS = [
  'Array.fromAsync',
  'Map.groupBy',
  'Object.groupBy',
  'Promise.try',
  'Promise.withResolvers',
];

const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/Text$|^Figures$/]';
const WRAPPING_ROW =
  'JSXElement:has(> JSXOpeningElement:has(> JSXAttribute[name.name="flexWrap"]))';
const GROWING_AND_SHRINKING =
  'JSXOpeningElement:has(> JSXAttribute[name.name="flexGrow"]) > JSXAttribute[name.name="flexShrink"]';

const onlyWhatADeviceHas = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...MISSING_STATICS.map((path) => {
      const [object, property] = path.split('.');
      return { object, property, message };
    }),
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
    { property: 'formatToParts', message },
    { property: 'localeCompare', message: 'It is slow in Hermes on Android. Use compareText.' },
    { object: 'Alert', message: 'It does nothing in the browser. Ask through src/ui.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(signDisplay|compactDisplay)$/]', message },
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      selector: 'Property[key.name="fontWeight"][value.value=/^(bold|[7-9]00)$/]',
      message: 'Android falls back to the system font. Name the bold family instead.',
    },
    {
      selector: [
        `${NON_TEXT_ELEMENT} > JSXText[value=/\\S/]`,
        `${NON_TEXT_ELEMENT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
      ].join(', '),
      message: 'React Native renders a string only inside Text.',
    },
    {
      selector: `${WRAPPING_ROW} > JSXElement > ${GROWING_AND_SHRINKING}`,
      message:
        'Yoga sets the flexBasis of a sole flexible child to 0, so the row does not wrap. Replace flexShrink with maxWidth="100%".',
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      name: 'react-native',
      importNames: ['Modal'],
      message: 'Use Sheet or Overlay. Two modals that close together can freeze iOS.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', '.expo', 'test-results', 'playwright-report']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['index.ts', '{src,dev,tools}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true, ignoreVoidReturningFunctions: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowAny: false, allowBoolean: false, allowNullish: false },
      ],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['index.ts', 'src/**/*.{ts,tsx}'], ignores: TESTS, rules: onlyWhatADeviceHas },
  { files: ['src/ui/Overlay.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
