// A spinner in place of content that is on its way.

import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { t } from "handover-rules/language";
import { spacing } from "../../../services/styles/tokens";

export default function Loading() {
  return <ActivityIndicator aria-label={t("Loading")} size={32} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { padding: spacing.xxl } });
