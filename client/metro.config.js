const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("woff2");

// Paper always loads its default icon set, a megabyte that the app never shows: it uses Feather.
const aliasOf = (name) =>
  name.endsWith("/MaterialCommunityIcons") ? "@expo/vector-icons/Feather" : name;

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, aliasOf(name), platform);

module.exports = config;
