// What the shared parts ask of the native views, which a browser has no need of.

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { render, screen } from "@testing-library/react-native";
import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Dialog, Screen, TextField } from "../../src/components/shared";

const ON_ITS_SIDE = { top: 0, bottom: 21, left: 62, right: 62 };

test("a note grows rather than scrolls, and a pasted list keeps its height", () => {
  render(
    <>
      <TextField multiline label="Note" />
      <TextField multiline numberOfLines={6} label="List" />
    </>,
  );
  const [note, list] = ["Note", "List"].map((label) => screen.getByLabelText(label));
  expect(note).toHaveProp("scrollEnabled", false);
  expect(StyleSheet.flatten(note.props.style).maxHeight).toBeUndefined();
  expect(list).toHaveProp("scrollEnabled", true);
  expect(list).toHaveStyle({ maxHeight: 280 });
});

test("a dialog lets the phone stay on its side", () => {
  render(<Dialog visible title="Filters" />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
});

test.each([
  ["over the tabs", undefined, 62],
  ["above the tab bar", 49, 62],
  ["beside the rail", 0, 0],
])("a screen %s keeps clear of a notch at either side", (where, tabBarHeight, paddingLeft) => {
  render(
    <SafeAreaInsetsContext value={ON_ITS_SIDE}>
      <BottomTabBarHeightContext value={tabBarHeight}>
        <Screen />
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );
  const { style } = screen.UNSAFE_getByType(KeyboardAvoidingView).props;
  expect(StyleSheet.flatten(style)).toMatchObject({ paddingLeft, paddingRight: 62 });
});
