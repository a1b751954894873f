// A browser's gestures need no root, so their library can wait until a photo or a plan is opened.

export { View as default } from "react-native";
