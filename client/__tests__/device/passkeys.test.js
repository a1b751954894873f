// The library's own JavaScript runs here, over a stand-in for its native module.

// The first reset wakes Expo's lazy globals, which load the module that is replaced below.
beforeAll(() => jest.resetModules());

function phone({ serverUrl = "https://handover.example.com", expoGo = false, ...native } = {}) {
  jest.resetModules();
  jest.dontMock("react-native-passkeys");
  jest.doMock("../../src/services/device/serverUrl", () => ({ SERVER_URL: serverUrl }));
  jest.doMock("expo", () => ({ isRunningInExpoGo: () => expoGo }));
  jest.doMock("expo-modules-core", () => ({
    requireNativeModule(name) {
      if (expoGo) throw new Error(`Cannot find native module '${name}'`);
      return { isSupported: () => true, ...native };
    },
  }));
  return require("../../src/services/device/passkeys");
}

test.each([
  [true, {}],
  [false, { expoGo: true }],
  [false, { serverUrl: "http://192.168.1.20:3000" }],
  [false, { isSupported: () => false }],
])("passkeys are offered: %s, given %o", (offered, setting) => {
  expect(phone(setting).passkeysAvailable()).toBe(offered);
});

test("options that name a user make a passkey, and others use one", async () => {
  const create = jest.fn(async () => ({ id: "made", response: { attestationObject: "AA" } }));
  const get = jest.fn(async () => ({ id: "used" }));
  const { answerWithPasskey } = phone({ create, get });

  const made = await answerWithPasskey({ challenge: "c", user: { id: "u" }, extensions: {} });
  expect(JSON.parse(JSON.stringify(made))).toEqual({
    id: "made",
    response: { attestationObject: "AA" },
  });
  expect(create).toHaveBeenCalledWith({ challenge: "c", user: { id: "u" } });
  expect(await answerWithPasskey({ challenge: "c" })).toEqual({ id: "used" });
});

test("a cancelled prompt becomes a sentence", async () => {
  const { answerWithPasskey } = phone({ get: () => Promise.reject(new Error("UserCancelled")) });
  await expect(answerWithPasskey({ challenge: "c" })).rejects.toThrow("No passkey was used.");
});
