// Stands in for react-native-webview. It runs no page: tests post its messages and read its scripts.

import { Component } from "react";
import { View } from "react-native";

export const injectedScripts = [];

export class WebView extends Component {
  injectJavaScript = (script) => injectedScripts.push(script);

  render() {
    return <View testID="web view" {...this.props} />;
  }
}
