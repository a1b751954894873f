// A role's tabs: along the bottom, or as a side rail at desk width.

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useMembership, useUser } from "../context/SessionContext";
import useDefectsAtHand from "../components/defects/useDefectsAtHand";
import useInspectionsAtHand from "../components/inspections/useInspectionsAtHand";
import useReadyToLodge from "../components/lodging/useReadyToLodge";
import useReturnToPicker from "../components/photos/useReturnToPicker";
import useSoonAfter from "../hooks/useSoonAfter";
import useWide from "../hooks/useWide";
import followChanges from "../services/changes/followChanges";
import AppHeader from "./AppHeader";
import ScreenBoundary from "./ScreenBoundary";
import TabBar from "./TabBar";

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

export default function RoleTabs({ tabs: allTabs }) {
  // Staff with no development have nothing to see until they create one in Setup.
  const { membership } = useMembership();
  const setup = allTabs.find(({ name }) => name === "Setup");
  const tabs = setup && !membership ? [setup] : allTabs;
  const rail = useWide();
  const hasOpened = useHasOpened();
  useFollowChanges();
  useReadyToLodge();
  useDefectsAtHand();
  useInspectionsAtHand();
  useReturnToPicker();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} tabs={tabs} rail={rail} />}
      screenOptions={{ tabBarPosition: rail ? "left" : "bottom" }}
    >
      {tabs.map(({ name, component, title, switcher, drawnAhead }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            lazy: !(drawnAhead && hasOpened),
            header: (props) => <AppHeader {...props} tab switcher={switcher} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
