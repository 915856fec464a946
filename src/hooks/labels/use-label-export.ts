import { useState, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { LabelContent } from "@/domain/labels/label-content";
import { createLabelDocument } from "@/domain/labels/label-document";
import { countLabelsPerSheet } from "@/domain/labels/label-stock";
import { createFileName } from "@/domain/printing/print-document";
import { useDocumentExport } from "@/hooks/printing/use-document-export";
import { useShowToast } from "@/hooks/ui/use-toast";
import { useServices } from "@/services/services";

import type { LabelSheet } from "./use-label-sheet";

export type ImageView = ComponentRef<typeof View>;

type LabelExport = {
  activeFormat: "pdf" | "image" | null;
  /** While this is set, the screen draws the labels off screen and passes their view to `resolve`. */
  imageRequest: { resolve: (view: ImageView) => void } | null;
  sharePdf: () => void;
  shareImage: () => void;
};

async function capturePng(view: ImageView): Promise<Uint8Array> {
  // The default renderer on iOS draws only a view that is on screen.
  const base64 = await captureRef(view, { format: "png", result: "base64", useRenderInContext: true });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function useLabelExport(
  labels: readonly LabelContent[],
  { stock, startPosition }: LabelSheet,
): LabelExport {
  const { t } = useTranslation();
  const { files, printing } = useServices();
  const showToast = useShowToast();
  const { isExporting, runExport } = useDocumentExport();
  const [imageRequest, setImageRequest] = useState<LabelExport["imageRequest"]>(null);

  function exportSelection(shareFile: () => Promise<void>): void {
    if (labels.length === 0) showToast({ message: t("labels.selectFirst") });
    else runExport(shareFile);
  }

  async function shareDocument(): Promise<void> {
    await printing.sharePdf(await createLabelDocument(labels, stock, startPosition));
  }

  async function shareCapturedImage(): Promise<void> {
    const view = await new Promise<ImageView>((resolve) => setImageRequest({ resolve }));
    const file = files.createOutputFile({
      name: createFileName(t("labels.documentTitle"), "png"),
      mimeType: "image/png",
    });
    await file.appendBytes(await capturePng(view));
    await file.share();
  }

  function shareImage(): void {
    const maxCount = countLabelsPerSheet(stock);
    if (labels.length > maxCount) showToast({ message: t("labels.tooManyForImage", { count: maxCount }) });
    else exportSelection(() => shareCapturedImage().finally(() => setImageRequest(null)));
  }

  const requestedFormat = imageRequest ? "image" : "pdf";
  return {
    activeFormat: isExporting ? requestedFormat : null,
    imageRequest,
    sharePdf: () => exportSelection(shareDocument),
    shareImage,
  };
}
