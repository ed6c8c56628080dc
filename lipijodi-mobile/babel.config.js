// A browser runs worklets as plain functions, so their source text need not ship beside them.
const WEB_WORKLETS = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: isWeb ? [WEB_WORKLETS] : [],
  };
};
