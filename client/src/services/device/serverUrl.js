// A phone talks to the server that the build was configured with: see app.config.js.

import Constants from "expo-constants";

export const SERVER_URL = Constants.expoConfig.extra.serverUrl;
