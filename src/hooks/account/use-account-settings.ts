import { useTranslation } from "react-i18next";

import { useConfirm } from "@/hooks/ui/use-confirm";
import { useShowToast } from "@/hooks/ui/use-toast";
import { useServices } from "@/services/services";

import { useAccount } from "./use-account";
import { useAccountRequest } from "./use-account-request";
import { useEraseConfirmation } from "./use-erase-confirmation";

export type AccountSettings = {
  signOut: () => void;
  eraseDevice: () => void;
  deleteAccount: () => void;
  isDeleting: boolean;
  errorMessage: string | null;
};

/** The actions of the account section. Each asks first. */
export function useAccountSettings(): AccountSettings {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const account = useAccount();
  const confirm = useConfirm();
  const confirmErase = useEraseConfirmation();
  const showToast = useShowToast();
  const deletion = useAccountRequest();
  const localChange = useAccountRequest();

  async function eraseDevice(): Promise<void> {
    if (!(await confirmErase())) return;
    await account.eraseDevice();
    showToast({ message: t("account.erase.done") });
  }

  async function signOut(): Promise<void> {
    const choice = await dialogs.showDialog({
      title: t("account.signOut.title"),
      message: t("account.signOut.message"),
      choices: [
        { value: "erase", label: t("account.signOut.erase"), isDestructive: true },
        { value: "keep", label: t("account.signOut.keep") },
      ],
    });
    if (choice === "keep") await account.signOut();
    if (choice === "erase") await eraseDevice();
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("account.deletion.title"),
      message: t("account.deletion.message"),
      confirmLabel: t("account.deletion.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.runRequest(async () => {
      await account.deleteAccount();
      showToast({ message: t("account.deletion.done") });
    });
  }

  function runLocalChange(action: () => Promise<void>): void {
    deletion.clearError();
    void localChange.runRequest(action);
  }

  return {
    signOut: () => runLocalChange(signOut),
    eraseDevice: () => runLocalChange(eraseDevice),
    deleteAccount: () => void deleteAccount(),
    isDeleting: deletion.isRunning,
    errorMessage: deletion.errorMessage ?? localChange.errorMessage,
  };
}
