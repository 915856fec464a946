import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { createDeviceServices } from "@/device-services";
import { CollectionStoreContext } from "@/hooks/database/use-collection-store";
import { ServicesContext, type Services } from "@/services/services";
import type { CollectionStore } from "@/state/database/collection-store";
import { createDefaultSettings, setSetting, type Settings } from "@/state/settings";

import { createTestStore } from "../database/create-test-store";
import { PreviewMenu } from "../preview/preview-menu";
import { createFakePush } from "../push/fake-push";
import { createFakeApiClient, type FakeRoutes } from "./fake-api";
import { createGuideRoutes } from "./guide-fixtures";
import { createMemoryPhotoStorage } from "./memory-photo-storage";
import { createMemorySecureStorage } from "./memory-secure-storage";
import { createTestDialogs, TestDateTimeInput, type TestDialogs } from "./test-controls";
import { createTestPhotos } from "./test-photos";
import { createTestPrinting } from "./test-printing";

const METRIC_UNITS = { temperatureUnit: "celsius", lengthUnit: "cm", weightUnit: "g" };

type RenderAppOptions = { store?: CollectionStore; routes?: FakeRoutes; services?: Partial<Services> };

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  for (const [key, value] of Object.entries({ ...createDefaultSettings(), ...METRIC_UNITS })) {
    setSetting(key as keyof Settings, value as Settings[keyof Settings]);
  }
});

/** Renders the real routes with the phone's tab navigator, real SQLite and a fake API, at `url`. */
export async function renderApp(
  url: string,
  { store = createTestStore(), routes, services }: RenderAppOptions = {},
): Promise<{ store: CollectionStore; dialogs: TestDialogs }> {
  const dialogs = createTestDialogs();
  const testServices: Services = {
    ...createDeviceServices("https://api.scute.test"),
    apiClient: createFakeApiClient({ ...createGuideRoutes(), ...routes }),
    DateTimeInput: TestDateTimeInput,
    dialogs,
    Menu: PreviewMenu,
    photoStorage: createMemoryPhotoStorage(),
    photos: createTestPhotos(),
    secureStorage: createMemorySecureStorage(),
    push: createFakePush(),
    printing: createTestPrinting(),
    ...services,
  };
  await renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={testServices}>
        <CollectionStoreContext value={store}>{children}</CollectionStoreContext>
      </ServicesContext>
    ),
  });
  return { store, dialogs };
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Presses the control whose accessibility label is `label`, once it is on screen. */
export async function pressControl(label: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(label));
}

/** Opens the header's menu and presses the item with `label`. */
export async function selectMenuItem(label: string): Promise<void> {
  await pressControl("More actions");
  await pressControl(label);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Types into the search field of a screen's header, which is a native control on iOS. */
export async function typeSearch(placeholder: string, text: string): Promise<void> {
  if (Platform.OS !== "ios") return typeText(placeholder, text);
  const [searchBar] = screen.container.queryAll(
    ({ type, props }) => type === "RNSSearchBar" && props.placeholder === placeholder,
  );
  if (!searchBar) throw new Error(`No search bar has the placeholder "${placeholder}".`);
  await fireEvent(searchBar, "changeText", { nativeEvent: { text } });
}
