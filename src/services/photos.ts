import type { PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

const JPEG_QUALITY = 0.85;

export type PermissionStatus = `${PermissionResponse["status"]}`;

export type Permission = {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system already has a final answer. */
  request(): Promise<PermissionStatus>;
};

/** A file in multipart form data. React Native reads it from `uri`. */
export type FormDataFile = Blob | { uri: string; name: string; type: string };

export type PhotoService = {
  cameraPermission: Permission;
  libraryPermission: Permission;
  /** Resolves with the photo's URI, or null when cancelled. The file may contain GPS metadata. */
  pickFromLibrary(): Promise<string | null>;
  /** Like `pickFromLibrary`, with the system camera. It requires `cameraPermission`. */
  takePhoto(): Promise<string | null>;
  /**
   * Re-encodes a photo from its pixels, which drops all metadata, as a JPEG of at most `maxSize` pixels on
   * each side. Resolves with the URI of a cache file. Only this output may be stored or uploaded.
   */
  shrinkPhoto(uri: string, maxSize: number): Promise<string>;
  createFormDataFile(jpegUri: string): Promise<FormDataFile>;
};

export const devicePhotos: PhotoService = {
  cameraPermission: {
    getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
    request: async () => (await Camera.requestCameraPermissionsAsync()).status,
  },
  libraryPermission: {
    getStatus: async () => (await getMediaLibraryPermissionsAsync()).status,
    request: async () => (await requestMediaLibraryPermissionsAsync()).status,
  },

  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0]?.uri ?? null;
  },

  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: "images" });
    return assets?.[0]?.uri ?? null;
  },

  async shrinkPhoto(uri, maxSize) {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSize, maxHeight: maxSize });
    const image = await context.renderAsync().finally(() => context.release());
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  },

  createFormDataFile: async (jpegUri) => ({ uri: jpegUri, name: "photo.jpg", type: "image/jpeg" }),
};
