import { parseLabelPayload } from "@/domain/labels/label-payload";

/** expo-router passes the whole incoming URL as `path`, on a cold start and while the app runs. */
export function redirectSystemPath({ path }: { path: string }): string {
  const labelCode = parseLabelPayload(path);
  return labelCode === null ? path : `/(tabs)/(collection)/label/${labelCode}`;
}
