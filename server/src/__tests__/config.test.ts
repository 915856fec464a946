import { expect, it } from "vitest";
import { configSchema, parseConfig, productionConfigSchema } from "../config.ts";

it.each(["DATABASE_URL", "PUBLIC_URL", "TRUST_PROXY_HOPS", "WEATHER_BASE_URL"])(
  "requires %s in production",
  (name) => {
    expect(() => parseConfig(productionConfigSchema, { [name]: "" })).toThrow(`${name}: Required`);
  },
);

it("names a setting with an invalid value", () => {
  expect(() => parseConfig(configSchema.pick({ PORT: true }), { PORT: "http" })).toThrow("PORT: ");
});

it("removes the trailing slash of a base URL", () => {
  const config = parseConfig(configSchema.pick({ PUBLIC_URL: true }), { PUBLIC_URL: "https://api.example/" });
  expect(config.PUBLIC_URL).toBe("https://api.example");
});
