// The screens that a role can reach, and the links that lead to them.

import { createURL } from "expo-linking";
import { SERVER_URL } from "../services/api/serverUrl";
import { ACCESS_SCREENS } from "./accessScreens";
import { SCREENS } from "./screens";
import { TABS } from "./tabs";

const listOf = (table) => Object.entries(table).map(([name, screen]) => ({ name, ...screen }));

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** `role` is undefined while signed out. */
export function routesFor(role) {
  const access = listOf(ACCESS_SCREENS).filter(({ fromLink }) => fromLink || !role);
  const tabs = (TABS[role] ?? [])
    .filter(({ name }) => SCREENS[name])
    .map((tab) => ({ ...tab, ...SCREENS[tab.name] }));
  const stack = listOf(SCREENS).filter(
    ({ name, roles }) => roles.includes(role) && !tabs.some((tab) => tab.name === name),
  );
  const first = role ? "Tabs" : "SignIn";
  const screens = {
    ...(role && { Tabs: { screens: pathsOf(tabs) } }),
    ...pathsOf([...stack, ...access]),
  };
  const linking = {
    prefixes: [createURL("/"), SERVER_URL],
    config: { initialRouteName: first, screens },
  };
  return { first, tabs, stack, access, linking };
}
