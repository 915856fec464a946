import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/hooks/ui/use-toast";
import { useServices } from "@/services/services";

type DocumentExport = { isExporting: boolean; runExport: (shareFile: () => Promise<void>) => void };

/** Runs one export at a time, and shows a toast when it fails. */
export function useDocumentExport(): DocumentExport {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  async function runExport(shareFile: () => Promise<void>): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await shareFile();
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t("printing.exportFailed") });
    }
    setIsExporting(false);
  }

  return { isExporting, runExport };
}
