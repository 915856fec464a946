import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useServices } from "@/services/services";
import { exportArchive } from "@/state/backup/export-archive";
import { getToday } from "@/state/database/store-clock";
import { setSetting } from "@/state/settings";

import { type OperationFailure, useBackupOperation } from "./use-backup-operation";

type BackupExport = {
  progress: number | null;
  failure: OperationFailure | null;
  startExport: () => Promise<void>;
  cancelExport: () => void;
};

export function useBackupExport(): BackupExport {
  const store = useCollectionStore();
  const { files, photoStorage } = useServices();
  const { progress, failure, runOperation, cancelOperation } = useBackupOperation();

  function startExport(): Promise<void> {
    return runOperation(async (options) => {
      const today = getToday(store);
      const output = files.createOutputFile({
        name: `scute-backup-${today}.zip`,
        mimeType: "application/zip",
      });
      await exportArchive({ store, photoStorage }, output, options);
      await output.share();
      setSetting("lastExportedOn", today);
    });
  }

  return { progress, failure, startExport, cancelExport: cancelOperation };
}
