// The view under which a phone's gestures are recognised.

export { GestureHandlerRootView as default } from "react-native-gesture-handler";
