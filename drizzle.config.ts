import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  schema: "./src/state/database/schema.ts",
  out: "./src/state/migrations",
});
