module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro rejects the non-literal import() in Kysely's file migration provider.
    '@babel/plugin-transform-dynamic-import',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
