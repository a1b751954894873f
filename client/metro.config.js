const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("woff2");

const IN_FLASH_LIST = /@shopify.flash-list/;
const FLASH_LIST_NEEDS = require.resolve("./src/components/shared/list/flashListNeeds");

function aliasOf(name, { originModulePath }, platform) {
  // Paper always loads its default icon set, a megabyte that the app never shows: it uses Feather.
  if (name.endsWith("/MaterialCommunityIcons")) return "@expo/vector-icons/Feather";
  if (platform !== "web") return name;
  // Its build for browsers is one module in place of sixty.
  if (name === "axios") return "axios/dist/browser/axios.cjs";
  if (name.startsWith("react-native") && IN_FLASH_LIST.test(originModulePath))
    return FLASH_LIST_NEEDS;
  return name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, aliasOf(name, context, platform), platform);

module.exports = config;
