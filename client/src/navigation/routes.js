// The screens that a role can reach, and the paths that lead to them.

import { ACCESS_SCREENS } from "./accessScreens";
import { SCREENS } from "./screens";
import { TABS } from "./tabs";

const listOf = (table) => Object.entries(table).map(([name, screen]) => ({ name, ...screen }));

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** `role` is undefined while signed out. */
export function routesFor(role) {
  const access = listOf(ACCESS_SCREENS).filter(({ fromLink }) => fromLink || !role);
  const tabs = (TABS[role] ?? []).map((tab) => ({ ...tab, ...SCREENS[tab.name] }));
  const stack = listOf(SCREENS).filter(
    ({ name, roles }) => roles.includes(role) && !tabs.some((tab) => tab.name === name),
  );
  const first = role ? "Tabs" : "SignIn";
  const screens = {
    ...(role && { Tabs: { screens: pathsOf(tabs) } }),
    ...pathsOf([...stack, ...access]),
  };
  return { tabs, stack, access, paths: { initialRouteName: first, screens } };
}
