const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// By default a machine with two cores would use only one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper takes this optional set, 1.5 MB, if it can be found. The app gives Paper Ionicons instead.
config.resolver.resolveRequest = (context, name, platform) => {
  if (name.endsWith("vector-icons/MaterialCommunityIcons")) throw new Error(`${name} is left out.`);
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
