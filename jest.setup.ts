jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// react-native-mmkv uses its own in-memory store under Jest, but still imports the native bridge.
jest.mock("react-native-nitro-modules", () => ({}));
// Tests hand in the fake push service. Importing expo-notifications would warn that Jest is Expo Go.
jest.mock("expo-notifications", () => ({}));
// expo-router/testing-library installs Reanimated's mock, which react-native-sortables cannot run on.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// On Android the date picker requires its four native modules when it is imported.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));
// Jest has no layout engine, so FlashList gets fixed sizes: a tall viewport and 100-point rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 400, height: 3000 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});
// Native tabs mount every tab, and the system hides the inactive ones. Queries must not find their content.
jest.mock("react-native-screens", () => {
  const screens = jest.requireActual("react-native-screens");
  const { createElement } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const Screen = (props: { pointerEvents?: string }) =>
    createElement(
      View,
      { "aria-hidden": props.pointerEvents === "none" },
      createElement(screens.Tabs.Screen, props),
    );
  return Object.create(screens, { Tabs: { value: { ...screens.Tabs, Screen }, enumerable: true } });
});
