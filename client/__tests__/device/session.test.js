import AsyncStorage from "@react-native-async-storage/async-storage";
import { proofOfSession } from "../../src/services/device/session";
import {
  adoptSession,
  endSession,
  getSession,
  restoreSession,
} from "../../src/services/session/sessionStore";

const user = { id: "1", email: "owner@example.com", memberships: [] };

test("the refresh token goes only to the keychain, and the access token to no store", async () => {
  await adoptSession({ accessToken: "access-secret", refreshToken: "refresh-secret", user });
  await restoreSession();

  expect(getSession()).toMatchObject({ user, accessToken: null });
  expect(await proofOfSession()).toEqual({ refreshToken: "refresh-secret" });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain("secret");
});

test("nothing of an ended session comes back after a restart", async () => {
  await adoptSession({ accessToken: "a", refreshToken: "r", user });
  await endSession();
  await restoreSession();

  expect(getSession().user).toBeNull();
  expect(await proofOfSession()).toBeNull();
});
