// A role's tabs: along the bottom, unless RailLayout has them at the side.

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { t } from "handover-rules/language";
import { useEffect, useState } from "react";
import { useUser } from "../context/SessionContext";
import useDefectsAtHand from "../components/defects/useDefectsAtHand";
import useInspectionsAtHand from "../components/inspections/useInspectionsAtHand";
import useReadyToLodge from "../components/lodging/useReadyToLodge";
import useReturnToPicker from "../components/photos/useReturnToPicker";
import useLanguage from "../hooks/useLanguage";
import useSoonAfter from "../hooks/useSoonAfter";
import useWide from "../hooks/useWide";
import followChanges from "../services/changes/followChanges";
import AppHeader from "./AppHeader";
import OutOfReachWhenHidden from "./OutOfReachWhenHidden";
import ScreenBoundary from "./ScreenBoundary";
import TabBar from "./TabBar";
import usePartsAtHand from "./usePartsAtHand";
import useTabsAtHand from "./useTabsAtHand";

const Tab = createBottomTabNavigator();

/** Whether the first tab has had its turn on screen. */
function useHasOpened() {
  const inView = useIsFocused();
  const [hasOpened, setHasOpened] = useState(false);
  useSoonAfter(inView, () => inView && setHasOpened(true));
  return hasOpened;
}

function useFollowChanges() {
  const queryClient = useQueryClient();
  const { role } = useUser();
  useEffect(() => followChanges(queryClient, role), [queryClient, role]);
}

function BottomBar({ tabs, state: { routes, index }, navigation, insets }) {
  const open = (name) =>
    navigation.navigate(name, routes.find((each) => each.name === name).params);
  return <TabBar tabs={tabs} selected={routes[index].name} insets={insets} onOpen={open} />;
}

export default function RoleTabs({ tabs: allTabs }) {
  const tabs = useTabsAtHand(allTabs);
  const rail = useWide();
  // Each tab starts afresh in a new language, memoised rows and all. Drafts are stored.
  const language = useLanguage();
  const hasOpened = useHasOpened();
  useFollowChanges();
  usePartsAtHand();
  useReadyToLodge();
  useDefectsAtHand();
  useInspectionsAtHand();
  useReturnToPicker();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <OutOfReachWhenHidden fills>
          <ScreenBoundary key={language}>{children}</ScreenBoundary>
        </OutOfReachWhenHidden>
      )}
      backBehavior="fullHistory"
      tabBar={(props) => !rail && <BottomBar {...props} tabs={tabs} />}
      screenOptions={{ tabBarPosition: rail ? "left" : "bottom" }}
    >
      {tabs.map(({ name, component, title, switcher, drawnAhead }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            lazy: !(drawnAhead && hasOpened),
            header: (props) => (
              <OutOfReachWhenHidden>
                <AppHeader {...props} tab switcher={switcher} />
              </OutOfReachWhenHidden>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
