const { getDefaultConfig } = require('expo/metro-config');
const { writeIconSubset } = require('./metro/iconSubset');
const { writeZoneSubset } = require('./metro/zoneSubset');

const WEB_TWINS = { 'react-native-reanimated': require.resolve('./metro/reanimated.web.jsx') };

function webResolver(subsets) {
  return (context, name, platform) => {
    if (platform !== 'web') return context.resolveRequest(context, name, platform);
    const found = context.resolveRequest(context, WEB_TWINS[name] ?? name, platform);
    // A development server keeps the whole files, so that a new icon needs no restart.
    const subset = !context.dev && subsets.get(found.filePath ?? found.filePaths?.[0]);
    return subset ? context.resolveRequest(context, subset, platform) : found;
  };
}

module.exports = async () => {
  const config = getDefaultConfig(__dirname);
  const subsets = [...(await writeIconSubset(__dirname)), ...writeZoneSubset(__dirname)];
  config.resolver.resolveRequest = webResolver(new Map(subsets));
  // A module runs when it is first used, so starting the app runs only what Sites needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
