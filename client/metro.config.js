const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Paper always loads its default icon set, a megabyte that the app never shows: it uses Feather.
const ALIASES = { "@expo/vector-icons/MaterialCommunityIcons": "@expo/vector-icons/Feather" };

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, ALIASES[name] ?? name, platform);

module.exports = config;
