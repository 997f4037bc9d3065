const { getDefaultConfig } = require('expo/metro-config');
const { writeIconSubset } = require('./metro/iconSubset');

const WEB_TWINS = { 'react-native-reanimated': require.resolve('./metro/reanimated.web.jsx') };

function webResolver(iconSubset) {
  return (context, name, platform) => {
    if (platform !== 'web') return context.resolveRequest(context, name, platform);
    const found = context.resolveRequest(context, WEB_TWINS[name] ?? name, platform);
    // A development server keeps every icon, so that a new one needs no restart.
    const subset = !context.dev && iconSubset.get(found.filePath ?? found.filePaths?.[0]);
    return subset ? context.resolveRequest(context, subset, platform) : found;
  };
}

module.exports = async () => {
  const config = getDefaultConfig(__dirname);
  config.resolver.resolveRequest = webResolver(await writeIconSubset(__dirname));
  // A module runs when it is first used, so starting the app runs only what Sites needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
