// Marks a virtualised list for ListFrame.css.

import { StyleSheet, View } from "react-native";
import "./ListFrame.css";

export default function ListFrame({ children }) {
  return (
    <View dataSet={{ virtualList: true }} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
