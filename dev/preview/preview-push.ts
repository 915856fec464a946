import { createFakePush, type FakePush } from "../push/fake-push";

/** Set `localStorage.notificationPermission = "denied"` to preview a refusal. */
async function isPermissionGranted(): Promise<boolean> {
  return localStorage.getItem("notificationPermission") !== "denied";
}

/** The browser preview's instance, which the development console can trigger. */
export const previewPush: FakePush = {
  ...createFakePush(),
  register: isPermissionGranted,
  isRegistered: isPermissionGranted,
};
