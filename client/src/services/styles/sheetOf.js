// A style for each entry of a table of tokens. In a browser a registered style becomes a class,
// where any other is worked out and set on its element at every render.

import { StyleSheet } from "react-native";

export const sheetOf = (table, toStyle) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(table).map(([name, value]) => [name, toStyle(value)])),
  );
