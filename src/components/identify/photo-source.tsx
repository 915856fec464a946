import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Scene } from "@/components/illustrations/habitat-scene";
import type { ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Column, TabletColumns } from "@/components/ui/stack";
import { usePermission } from "@/hooks/photos/use-permission";
import { usePhotoLibrary } from "@/hooks/photos/use-photo-library";
import { useIsOnline } from "@/hooks/ui/use-is-online";
import { useShowToast } from "@/hooks/ui/use-toast";
import { useServices } from "@/services/services";

import { CameraCapture } from "./camera-capture";
import { PhotoTips } from "./photo-tips";

const PERMISSION_SCENE: Scene = { habitat: "rainforest", silhouette: "chameleon" };
const DENIED_SCENE: Scene = { habitat: "wetland", silhouette: "axolotl" };

/** Offers the camera and the library, as far as their permissions allow. */
export function PhotoSource({ onPhoto }: { onPhoto: (photoUri: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { photos, system } = useServices();
  const camera = usePermission(photos.cameraPermission);
  const library = usePhotoLibrary();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  // The phone's tab navigator mounts every tab at launch, and a mounted camera is a running camera.
  const isFocused = useIsFocused();

  async function pickPhoto(): Promise<void> {
    const photoUri = await library.pickPhoto().catch(() => showToast({ message: t("identify.pickFailed") }));
    if (photoUri) onPhoto(photoUri);
  }

  const settingsAction: ButtonProps = { label: t("common.openSettings"), onPress: system.openAppSettings };
  const libraryAction: ButtonProps | undefined = library.isDenied
    ? undefined
    : { label: t("identify.pickFromLibrary"), icon: "library", onPress: pickPhoto };
  const deniedKey = library.isDenied ? "allDenied" : "cameraDenied";

  const notices = (
    <>
      {!isOnline && <Notice tone="info" icon="offline" message={t("identify.offlineNotice")} />}
      {library.isDenied && camera.status !== "denied" && (
        <Notice icon="library" message={t("identify.libraryDenied")} action={settingsAction} />
      )}
    </>
  );

  return (
    <>
      {camera.status !== "granted" && notices}
      {camera.status === "undetermined" && (
        <EmptyState
          scene={PERMISSION_SCENE}
          title={t("identify.permission.title")}
          message={t("identify.permission.message")}
          action={{ label: t("identify.permission.allow"), icon: "camera", onPress: camera.request }}
          secondaryAction={libraryAction}
        />
      )}
      {camera.status === "denied" && (
        <EmptyState
          scene={DENIED_SCENE}
          title={t(`identify.${deniedKey}.title`)}
          message={t(`identify.${deniedKey}.message`)}
          action={libraryAction ?? settingsAction}
          secondaryAction={libraryAction && settingsAction}
        />
      )}
      {camera.status === "granted" && isFocused && (
        <TabletColumns isLandscapeOnly>
          <CameraCapture onPhoto={onPhoto} onPickPhoto={libraryAction?.onPress} />
          {/* Above the camera, a notice would push the shutter off a phone's screen. */}
          <Column gap="lg">
            {notices}
            <PhotoTips />
          </Column>
        </TabletColumns>
      )}
    </>
  );
}
