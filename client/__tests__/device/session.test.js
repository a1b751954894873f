import AsyncStorage from "@react-native-async-storage/async-storage";
import { proofOfSession } from "../../src/services/device/session";
import {
  adoptSession,
  endSession,
  getSession,
  restoreSession,
} from "../../src/services/session/sessionStore";
import { signOut } from "../../src/services/access/signOut";
import { secureStore } from "../support/device";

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

describe.each([
  ["refuses", () => Promise.reject(new Error("User interaction is not allowed."))],
  ["never answers", () => new Promise(() => {})],
])("a keychain that %s", (_, fault) => {
  async function whileFaulty(work) {
    jest.useFakeTimers();
    const spies = ["getItemAsync", "setItemAsync", "deleteItemAsync"].map((method) =>
      jest.spyOn(secureStore, method).mockImplementation(fault),
    );
    const outcome = work().catch(({ message }) => message);
    await jest.advanceTimersByTimeAsync(60_000);
    spies.forEach((spy) => spy.mockRestore());
    jest.useRealTimers();
    return outcome;
  }

  test("stops a sign-in, in plain words", async () => {
    await endSession();
    const outcome = await whileFaulty(() => adoptSession({ refreshToken: "r", user }));
    expect(outcome).toMatch("secure storage cannot be used");
    expect(getSession().user).toBeNull();
  });

  test("cannot keep a user signed in", async () => {
    await adoptSession({ accessToken: "a", refreshToken: "r", user });
    await whileFaulty(() => signOut(async () => {}));
    await restoreSession();
    expect(getSession().user).toBeNull();
  });
});
