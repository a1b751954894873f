// The navigator of the current account: its tabs, with every other screen stacked over them.

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { t } from "handover-rules/language";
import { useState } from "react";
import useAccountLanguage from "../components/language/useAccountLanguage";
import { TapShield } from "../components/shared";
import { useUser } from "../context/SessionContext";
import useLanguage from "../hooks/useLanguage";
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
  useLanguage();
  useAccountLanguage();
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
            options={{ title: t(title), gestureEnabled }}
          />
        ))}
        {/* Drawn from here, so that a change of language redraws them and keeps what was typed. */}
        {access.map(({ name, component: Screen, title }) => (
          <Stack.Screen key={name} name={name} options={{ title: t(title), headerShown: false }}>
            {(props) => <Screen {...props} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      <TapShield />
    </NavigationContainer>
  );
}
