// All that FlashList takes from React Native. Its build requires the whole package, which would
// bring every component into the web app, so metro.config.js gives it this file there instead.

import {
  Animated,
  I18nManager,
  PixelRatio,
  Platform,
  RefreshControl,
  ScrollView,
  View,
} from "react-native";

export { Animated, I18nManager, PixelRatio, Platform, RefreshControl, ScrollView, View };
