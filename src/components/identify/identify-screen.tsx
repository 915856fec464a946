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
      <ScreenScrollView>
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
