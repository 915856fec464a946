import { parseLabelPayload } from "@/domain/labels/label-payload";

/** These routes exist in every tab, and the router would choose the first tab in alphabetical order. */
const GUIDE_LINK_PREFIX = /^herp:\/+(?=species\/|taxonomy|about-guides)/;

/** expo-router passes the whole incoming URL as `path`, on a cold start and while the app runs. */
export function redirectSystemPath({ path }: { path: string }): string {
  const labelCode = parseLabelPayload(path);
  if (labelCode !== null) return `/(tabs)/(collection)/label/${labelCode}`;
  return path.replace(GUIDE_LINK_PREFIX, "/(tabs)/(guides)/");
}
