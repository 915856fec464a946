import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { useIdentification } from "@/hooks/identify/use-identification";

import { IdentificationView } from "./identification-view";
import { PhotoSource } from "./photo-source";

export function IdentifyScreen(): ReactElement {
  const { t } = useTranslation();
  const { photoUri, outcome, identifyPhoto, clearPhoto } = useIdentification();
  return (
    <Screen variant="large" title={t("common.tabs.identify")}>
      {/* The key starts each photo at the top, wherever the previous view was scrolled to. */}
      <ScreenScrollView key={photoUri}>
        {photoUri ? (
          <IdentificationView
            photoUri={photoUri}
            outcome={outcome}
            onRetry={() => identifyPhoto(photoUri)}
            onClear={clearPhoto}
          />
        ) : (
          <PhotoSource onPhoto={identifyPhoto} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
