export { TabStack as default } from "@/components/shell/stacks";

export const unstable_settings = {
  guides: { anchor: "guides" },
  today: { anchor: "today" },
  collection: { anchor: "collection" },
  identify: { anchor: "identify" },
  settings: { anchor: "settings" },
};
