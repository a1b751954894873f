// Stands in for a screen when drawing it throws, and reports the crash. If it is given `recover`,
// and that resolves to true, the screen is drawn again instead.

import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import { reportCrash } from "../../../services/device/crashes";
import { colors } from "../../../services/styles/tokens";
import EmptyState from "./EmptyState";

export default class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true, recovering: true };
  }

  async componentDidCatch(error) {
    reportCrash(error);
    this.setState({ crashed: !(await this.props.recover?.()), recovering: false });
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    if (this.props.recover && this.state.recovering) return <View style={styles.page} />;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-triangle"
          title={t("Something went wrong")}
          hint={t("Your drafts and anything waiting to be sent are still on this device.")}
          action={{ title: t("Try again"), onPress: () => this.setState({ crashed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
});
