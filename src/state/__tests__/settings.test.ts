import { getLocales } from "expo-localization";

import { createDefaultSettings } from "../settings";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{}]) }));

it.each([
  [{ regionCode: "US", measurementSystem: "us" }, "fahrenheit", "in", "oz"],
  [{ regionCode: "US", measurementSystem: null }, "fahrenheit", "in", "oz"],
  [{ regionCode: "US", measurementSystem: "us", temperatureUnit: "celsius" }, "celsius", "in", "oz"],
  [{ regionCode: "GB", measurementSystem: "uk" }, "celsius", "cm", "g"],
  [{ regionCode: "DE", measurementSystem: "metric" }, "celsius", "cm", "g"],
])("defaults the locale %j to %s, %s and %s", (locale, temperatureUnit, lengthUnit, weightUnit) => {
  jest.mocked(getLocales).mockReturnValue([locale]);
  expect(createDefaultSettings()).toMatchObject({ temperatureUnit, lengthUnit, weightUnit });
});
