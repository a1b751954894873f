// The navigator of the current account: its tabs, with every other screen stacked over them.

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { TapShield } from "../components/shared";
import { useUser } from "../context/SessionContext";
import { navigationTheme } from "../services/styles/themes";
import AppHeader from "./AppHeader";
import { linksFor } from "./links";
import RailLayout from "./RailLayout";
import RoleTabs from "./RoleTabs";
import { routesFor } from "./routes";
import ScreenBoundary from "./ScreenBoundary";

const Stack = createNativeStackNavigator();

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · Handover` : "Handover"),
};

export default function AppNavigator() {
  const user = useUser();
  const [{ tabs, stack, access, paths }] = useState(() => routesFor(user?.role));
  const [links] = useState(() => linksFor(paths));

  return (
    <NavigationContainer theme={navigationTheme} {...links} documentTitle={documentTitle}>
      <Stack.Navigator
        layout={(props) => <RailLayout {...props} tabs={tabs} stack={stack} />}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        screenOptions={{ header: (props) => <AppHeader {...props} /> }}
      >
        {user && (
          <Stack.Screen name="Tabs" options={{ headerShown: false }}>
            {() => <RoleTabs tabs={tabs} />}
          </Stack.Screen>
        )}
        {stack.map(({ name, component, title, gestureEnabled }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, gestureEnabled }}
          />
        ))}
        {access.map(({ name, component, title }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, headerShown: false }}
          />
        ))}
      </Stack.Navigator>
      <TapShield />
    </NavigationContainer>
  );
}
