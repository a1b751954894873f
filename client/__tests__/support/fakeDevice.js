// Stand-ins for what only a phone has. Everything else in a test is the real app.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./device").netInfo);
jest.mock("expo-secure-store", () => require("./device").secureStore);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-file-system", () => require("./fakeFileSystem"));
jest.mock("expo-image-picker", () => require("./fakeCamera").imagePicker);
jest.mock("expo-image-manipulator", () => require("./fakeCamera").imageManipulator);
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-linking", () => ({ createURL: (path) => `handover:/${path}` }));
jest.mock("react-native-passkeys", () => ({ isSupported: () => false }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => require("./fakeWebView"));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

// Nothing is laid out under Jest, so lists are told that there is room for their rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(3000),
    measureFirstChildLayout: sized(3000),
    measureItemLayout: sized(100),
  };
});

jest.mock("../../src/services/device/serverUrl", () => ({ SERVER_URL: "http://localhost" }));
