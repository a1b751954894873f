// A role's tabs: along the bottom, or as a side rail at desk width.

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import useReadyToLodge from "../hooks/useReadyToLodge";
import useReturnToPicker from "../hooks/useReturnToPicker";
import useWide from "../hooks/useWide";
import AppHeader from "./AppHeader";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

export default function RoleTabs({ tabs }) {
  const rail = useWide();
  useReadyToLodge();
  useReturnToPicker();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} tabs={tabs} rail={rail} />}
      screenOptions={{ tabBarPosition: rail ? "left" : "bottom" }}
    >
      {tabs.map(({ name, component, title, switcher }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, header: (props) => <AppHeader {...props} tab switcher={switcher} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
