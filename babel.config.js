const { join } = require('node:path');

module.exports = {
  // Jest runs CommonJS, where `import()` must become `require`. Metro handles it itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['babel-plugin-react-compiler', { sources: [join(__dirname, 'src/ui')] }],
    'react-native-worklets/plugin',
  ],
};
