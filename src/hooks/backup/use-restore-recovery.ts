import { useEffect } from "react";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useServices } from "@/services/services";
import { recoverRestore } from "@/state/backup/restore-archive";

/** At launch, completes or discards a restore that was interrupted. */
export function useRestoreRecovery(): void {
  const store = useCollectionStore();
  const { crashReporter } = useServices();
  useEffect(() => {
    recoverRestore(store).catch(crashReporter.reportError);
  }, [store, crashReporter]);
}
