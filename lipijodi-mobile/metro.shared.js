const path = require('node:path');
const { parseArgs } = require('node:util');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo takes these switches only from the environment. Set here, every way of building has them.

// The app has no native tabs, whose icon font would add 1 MB to Android.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD ??= '1';

// Tree shaking is experimental, so it is kept to the web export, which the browser tests run.
const platformOption = { type: 'string', short: 'p', multiple: true };
const { platform } = parseArgs({ options: { platform: platformOption }, strict: false }).values;
if (platform?.every((name) => name === 'web')) {
  process.env.EXPO_UNSTABLE_TREE_SHAKING ??= '1';
  process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= process.env.EXPO_UNSTABLE_TREE_SHAKING;
}

/** The app and the demo are two Expo projects that bundle the same source. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // Modules then run at first use, so a launch does not pay for screens that it has not shown.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    // NativeWind's Tailwind process ignores configPath, so Expo must run from this directory.
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
