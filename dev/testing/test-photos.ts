import { devicePhotos, type Permission, type PermissionStatus, type PhotoService } from "@/services/photos";

/** Returns a permission that starts as `initialStatus`. While undetermined, a request gets `answer`. */
export function createTestPermission(
  initialStatus: PermissionStatus,
  answer: PermissionStatus = "granted",
): Permission {
  let status = initialStatus;
  return {
    getStatus: async () => status,
    request: async () => {
      if (status === "undetermined") status = answer;
      return status;
    },
  };
}

/** Returns a photo service whose picker yields file:///original.jpg, which shrinks to file:///original-shrunk.jpg. */
export function createTestPhotos(overrides: Partial<PhotoService> = {}): PhotoService {
  return {
    ...devicePhotos,
    cameraPermission: createTestPermission("undetermined"),
    libraryPermission: createTestPermission("undetermined"),
    pickFromLibrary: async () => "file:///original.jpg",
    takePhoto: async () => "file:///capture.jpg",
    shrinkPhoto: async (uri) => uri.replace(/\.jpg$/, "-shrunk.jpg"),
    ...overrides,
  };
}
