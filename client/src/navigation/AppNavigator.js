// The navigator of the current account: its tabs, with every other screen stacked over them.

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { ErrorBoundary } from "../components/shared";
import { useUser } from "../context/SessionContext";
import { getSession } from "../services/session/sessionStore";
import { navigationTheme } from "../services/styles/themes";
import AppHeader from "./AppHeader";
import RoleTabs from "./RoleTabs";
import { routesFor } from "./routes";

const Stack = createNativeStackNavigator();

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · Handover` : "Handover"),
};

export default function AppNavigator() {
  const user = useUser();
  const role = user?.role;
  const { first, tabs, stack, access, linking } = useMemo(() => routesFor(role), [role]);

  // The link that launched the app is followed once, not again after each sign-in or sign-out.
  const followLink = getSession().launchUserId === user?.id;

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={followLink ? undefined : { routes: [{ name: first }] }}
      documentTitle={documentTitle}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        screenOptions={{ header: (props) => <AppHeader {...props} /> }}
      >
        {user && (
          <Stack.Screen name="Tabs" options={{ headerShown: false }}>
            {() => <RoleTabs tabs={tabs} />}
          </Stack.Screen>
        )}
        {stack.map(({ name, component, title }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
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
    </NavigationContainer>
  );
}
