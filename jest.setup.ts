jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// react-native-mmkv uses its own in-memory store under Jest, but still imports the native bridge.
jest.mock("react-native-nitro-modules", () => ({}));
// expo-router/testing-library installs Reanimated's mock, which react-native-sortables cannot run on.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
