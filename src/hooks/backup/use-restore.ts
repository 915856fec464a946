import { useState } from "react";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useServices } from "@/services/services";
import { type Archive, openArchive } from "@/state/backup/open-archive";
import { previewRestore, type RestorePreview } from "@/state/backup/preview-restore";
import { recoverRestore, restoreArchive } from "@/state/backup/restore-archive";
import { hasCommittedRestore } from "@/state/backup/restore-journal";

import { type OperationFailure, useBackupOperation } from "./use-backup-operation";

/** Android's file providers name ZIP files by any of these types. */
const ZIP_MIME_TYPES = ["application/zip", "application/x-zip-compressed", "application/octet-stream"];

export type SelectedBackup = { fileName: string; archive: Archive; preview: RestorePreview };

/** `unfinished` is a committed restore that is not fully applied yet. */
type RestoreStep = "choose" | "preview" | "unfinished" | "done";

type Restore = {
  step: RestoreStep;
  selectedBackup: SelectedBackup | null;
  progress: number | null;
  failure: OperationFailure | null;
  chooseBackup: () => Promise<void>;
  cancelPreview: () => void;
  confirmRestore: (revivesDeleted: boolean) => Promise<void>;
  finishRestore: () => Promise<void>;
};

export function useRestore(): Restore {
  const store = useCollectionStore();
  const { files, photoStorage } = useServices();
  const { progress, failure, runOperation, cancelOperation } = useBackupOperation();
  const [step, setStep] = useState<RestoreStep>(() => (hasCommittedRestore(store) ? "unfinished" : "choose"));
  const [selectedBackup, setSelectedBackup] = useState<SelectedBackup | null>(null);

  function chooseBackup(): Promise<void> {
    return runOperation(async (options) => {
      setStep("choose");
      const file = await files.pickFile(ZIP_MIME_TYPES);
      if (!file) return;
      const archive = await openArchive(file);
      const preview = await previewRestore({ store, photoStorage }, archive, options);
      setSelectedBackup({ fileName: file.name, archive, preview });
      setStep("preview");
    });
  }

  async function confirmRestore(revivesDeleted: boolean): Promise<void> {
    if (!selectedBackup) return;
    await runOperation(async ({ onProgress }) => {
      await restoreArchive({ store, photoStorage }, selectedBackup.archive, { revivesDeleted, onProgress });
      setStep("done");
    });
    if (hasCommittedRestore(store)) setStep("unfinished");
  }

  function finishRestore(): Promise<void> {
    return runOperation(async ({ onProgress }) => {
      await recoverRestore(store, { onProgress });
      setStep("done");
    });
  }

  return {
    step,
    selectedBackup,
    progress,
    failure,
    chooseBackup,
    cancelPreview: cancelOperation,
    confirmRestore,
    finishRestore,
  };
}
