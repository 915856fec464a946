import { devicePhotos, type PermissionStatus, type PhotoService } from "@/services/photos";

/** A browser has no photo permission. Set `localStorage.libraryPermission = "denied"` to preview a refusal. */
async function getLibraryStatus(): Promise<PermissionStatus> {
  return localStorage.getItem("libraryPermission") === "denied" ? "denied" : "granted";
}

export const previewPhotos: PhotoService = {
  ...devicePhotos,
  libraryPermission: { getStatus: getLibraryStatus, request: getLibraryStatus },
  createFormDataFile: async (jpegUri) => (await fetch(jpegUri)).blob(),
};
