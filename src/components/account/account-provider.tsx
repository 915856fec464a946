import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";

import { attachBearerToken, createAccountApi } from "@/api/account-api";
import { createPhotoApi } from "@/api/photo-api";
import { AccountContext } from "@/hooks/account/use-account";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useServices } from "@/services/services";
import { deleteUnreferencedPhotos } from "@/state/photos/photo-files";
import { syncPhotos } from "@/state/photos/photo-sync";
import { createAccountClient } from "@/state/sync/account-client";

/** Restores the session and syncs for as long as the app is mounted. */
export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const { apiClient, files, photoStorage, secureStorage } = useServices();
  const store = useCollectionStore();
  const [account] = useState(() =>
    createAccountClient({
      store,
      secureStorage,
      api: createAccountApi(apiClient),
      afterSync: ({ token }) => syncPhotos(store, photoStorage, createPhotoApi(apiClient, token)),
      async afterErase() {
        await deleteUnreferencedPhotos(store, photoStorage);
        await files.deleteCachedFiles();
      },
    }),
  );

  useEffect(
    () => attachBearerToken(apiClient, () => account.sessionState.getValue().session?.token),
    [apiClient, account],
  );
  useEffect(() => account.startSyncTriggers(), [account]);

  return <AccountContext value={account}>{children}</AccountContext>;
}
