const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MODAL_MESSAGE =
  'A native modal covers the app lock on iOS. Use components/overlay.';
const CLOCK_MESSAGE = 'Read the time from the Clock service.';

const missingGlobals = [
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
].map(name => ({ name, message: HERMES_MESSAGE }));

const missingProperties = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const nativeModalImports = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: MODAL_MESSAGE,
  },
];

const reactImports = [
  {
    group: ['react', 'react-*', '@react-*/*', '@tanstack/*'],
    message: 'This layer must not depend on React.',
  },
];

const restrictedSyntax = [
  {
    selector:
      'JSXAttribute[name.name=/^(label|title|subtitle|message|placeholder|aria-label|accessibilityLabel)$/] > Literal',
    message: 'Text that users see comes from i18next.',
  },
  {
    selector:
      ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal',
    message: 'React Native renders a string only inside Text.',
  },
  { selector: "Property[key.name='presentation']", message: MODAL_MESSAGE },
  {
    selector: "NewExpression[callee.name='Date'][arguments.length=0]",
    message: CLOCK_MESSAGE,
  },
  {
    selector: "MemberExpression[object.name='Date'][property.name='now']",
    message: CLOCK_MESSAGE,
  },
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/]',
    message: HERMES_MESSAGE,
  },
  {
    selector: "Literal[value='web']",
    message: 'src/ has no browser branch. Compensate in dev/preview/.',
  },
];

module.exports = {
  missingGlobals,
  missingProperties,
  nativeModalImports,
  reactImports,
  restrictedSyntax,
};
