// Links into the app, and the screen on which each account's navigator starts.

import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Linking } from "react-native";
import { SERVER_URL } from "../services/device/serverUrl";
import { getSession } from "../services/session/sessionStore";

/** Where someone was going when they had to sign in first. */
let wantedPath = null;

/** Props for the NavigationContainer of the account that has just become current. */
export function linksFor(paths) {
  const { user, launchUserId, expiredEmail } = getSession();
  const atLaunch = launchUserId === user?.id;
  const wanted = user && wantedPath && getStateFromPath(wantedPath, paths);
  wantedPath = null;

  function follow(path, config) {
    const state = getStateFromPath(path, config);
    if (!state && !user && (atLaunch || expiredEmail)) wantedPath = path;
    return state;
  }

  return {
    linking: {
      prefixes: [createURL("/"), SERVER_URL],
      config: paths,
      getStateFromPath: follow,
      // The navigator's own gives up after 150 ms, and a cold start can take longer.
      getInitialURL: () => Linking.getInitialURL(),
    },
    // The link that launched the app is followed once, not again at each sign-in or sign-out.
    initialState: atLaunch ? undefined : wanted || { routes: [{ name: paths.initialRouteName }] },
  };
}
