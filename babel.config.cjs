// The zoomable view imports all of lodash for one function. This imports only that function.
const lodashImportPlugin = [
  'import',
  { libraryName: 'lodash', libraryDirectory: '', camel2DashComponentName: false },
];

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: [lodashImportPlugin] } },
};
