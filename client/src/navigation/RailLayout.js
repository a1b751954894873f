// At desk width, keeps the role's tabs as a rail beside whichever screen is open.

import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useWide from "../hooks/useWide";
import TabBar from "./TabBar";
import useTabsAtHand from "./useTabsAtHand";

function Rail({ tabs: allTabs, screen, state, navigation }) {
  const tabs = useTabsAtHand(allTabs);
  const insets = useSafeAreaInsets();
  const tabsRoute = state.routes.find(({ name }) => name === "Tabs");
  // A screen belongs to the tab that its address is under, or else to the one it was opened over.
  const section = tabs.find(({ path }) => screen?.path.startsWith(`${path}/`));
  const under = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);

  function open(name) {
    const { params } = tabsRoute?.state?.routes.find((route) => route.name === name) ?? {};
    navigation.navigate("Tabs", { screen: name, params }, { pop: true });
  }

  const selected = section?.name ?? under ?? tabs[0].name;
  return <TabBar rail tabs={tabs} selected={selected} insets={insets} onOpen={open} />;
}

/** The screens that a link leads to before sign-in have no rail, even for someone signed in. */
export default function RailLayout({ tabs, stack, children, ...navigator }) {
  const { name } = navigator.state.routes[navigator.state.index];
  const screen = stack.find((each) => each.name === name);
  const hasRail = useWide() && (name === "Tabs" || Boolean(screen));
  return (
    <View style={styles.row}>
      {hasRail && <Rail tabs={tabs} screen={screen} {...navigator} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  screens: { flex: 1 },
});
