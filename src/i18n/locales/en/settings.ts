export const settings = {
  units: { title: "Units", temperature: "Temperature", length: "Length", weight: "Weight" },
  appearance: { title: "Appearance", theme: "Theme", system: "Auto", light: "Light", dark: "Dark" },
} as const;
