import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Text } from "@/components/ui/text";
import { MAX_FORM_WIDTH } from "@/constants/theme";
import { useLabelScanner, type LabelScanner } from "@/hooks/labels/use-label-scanner";
import { usePermission } from "@/hooks/photos/use-permission";
import { useServices } from "@/services/services";

import { LabelCodeForm } from "./label-code-form";
import { Viewfinder } from "./viewfinder";

type CameraScannerProps = { scanner: LabelScanner; onTypeCode: () => void };

function CameraScanner({ scanner, onTypeCode }: CameraScannerProps): ReactElement {
  const { t } = useTranslation();
  const { photos, system } = useServices();
  const permission = usePermission(photos.cameraPermission);
  const [hasCameraError, setHasCameraError] = useState(false);
  const typeCodeAction = { label: t("labels.scan.typeCode"), icon: "keyboard", onPress: onTypeCode } as const;

  // Android reports a first refusal as denied and still prompts, so the request is made whatever the status.
  const requestPermission = useEffectEvent(permission.request);
  useEffect(() => void requestPermission(), []);

  if (permission.status === "denied") {
    return (
      <EmptyState
        scene={{ habitat: "wetland", silhouette: "axolotl" }}
        title={t("labels.scan.denied.title")}
        message={t("labels.scan.denied.message")}
        action={typeCodeAction}
        secondaryAction={{ label: t("common.openSettings"), onPress: () => void system.openAppSettings() }}
      />
    );
  }
  if (hasCameraError) {
    return (
      <EmptyState
        scene={{ habitat: "mountain", silhouette: "chameleon" }}
        title={t("labels.scan.unavailable.title")}
        message={t("labels.scan.unavailable.message")}
        action={typeCodeAction}
        secondaryAction={{ label: t("common.retry"), onPress: () => setHasCameraError(false) }}
      />
    );
  }
  return (
    <>
      <Viewfinder
        hasAccess={permission.status === "granted"}
        onPayload={scanner.handlePayload}
        onCameraError={() => setHasCameraError(true)}
      >
        {scanner.isUnknownLabelVisible && <Notice tone="danger" message={t("labels.scan.unknown.title")} />}
      </Viewfinder>
      <Text color="textSecondary" isCentered>
        {t("labels.scan.hint")}
      </Text>
      <Button variant="secondary" {...typeCodeAction} />
    </>
  );
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const scanner = useLabelScanner();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Screen title={t("labels.scan.title")} maxContentWidth={MAX_FORM_WIDTH}>
      {isTyping ? (
        <LabelCodeForm openLabel={scanner.openLabel} onUseCamera={() => setIsTyping(false)} />
      ) : (
        <ScreenScrollView>
          <CameraScanner scanner={scanner} onTypeCode={() => setIsTyping(true)} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
