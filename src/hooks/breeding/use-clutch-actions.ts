import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getNextClutchStage } from "@/domain/breeding/clutch-state";
import { formatPairing, getStateKey } from "@/domain/breeding/clutch-text";
import { countRemainingYoung } from "@/domain/breeding/young";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useConfirm } from "@/hooks/ui/use-confirm";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import type { MenuItem } from "@/services/native-controls";
import type { ClutchDetail } from "@/state/breeding/clutch-queries";
import { deleteClutch, setClutchFailed } from "@/state/breeding/clutch-writes";
import { closeScreen } from "@/utils/navigation";

import { openClutchForm, openPairingForm } from "./clutch-navigation";

type ClutchActions = { primaryAction: MenuItem | null; menuItems: MenuItem[] };

export function useClutchActions({ clutch, young }: ClutchDetail): ClutchActions {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const confirm = useConfirm();
  const { runUndoableWrite } = useWriteFeedback();
  const isFailed = clutch.state === "failed";
  const pairing = formatPairing(clutch);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("breeding.actions.deleteTitle"),
      message: young.length > 0 ? t("breeding.actions.deleteMessage") : undefined,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runUndoableWrite(() => {
      const undo = deleteClutch(store, clutch.id);
      closeScreen();
      return { message: t("breeding.toast.deleted", { pairing }), undo };
    });
  }

  const toggleFailed: MenuItem = {
    label: t(isFailed ? "breeding.actions.reopen" : "breeding.actions.markFailed"),
    icon: isFailed ? "undo" : "refused",
    onSelect: () =>
      runUndoableWrite(() => ({
        message: t(isFailed ? "breeding.toast.reopened" : "breeding.toast.failed", { pairing }),
        undo: setClutchFailed(store, clutch.id, !isFailed),
      })),
  };
  const canRepeatPairing = clutch.female?.status === "active" && !clutch.female.deleted;
  const repeatPairing: MenuItem | null = canRepeatPairing
    ? { label: t("breeding.actions.nextClutch"), icon: "add", onSelect: () => openPairingForm(clutch.id) }
    : null;

  function getPrimaryAction(): MenuItem | null {
    if (isFailed) return toggleFailed;
    const nextStage = getNextClutchStage(clutch);
    if (nextStage) {
      return {
        label: t(`breeding.record.${getStateKey(clutch, nextStage)}`),
        onSelect: () => openClutchForm(clutch.id, nextStage),
      };
    }
    if (countRemainingYoung(clutch, young.length) === 0) return repeatPairing;
    return {
      label: t("breeding.actions.addYoung"),
      icon: "add",
      onSelect: () => router.push({ pathname: "/forms/young", params: { clutchId: clutch.id } }),
    };
  }

  const primaryAction = getPrimaryAction();
  const actions: (MenuItem | null)[] = [
    { label: t("breeding.actions.edit"), icon: "edit", onSelect: () => openClutchForm(clutch.id) },
    repeatPairing,
    toggleFailed,
    {
      label: t("breeding.actions.delete"),
      icon: "delete",
      isDestructive: true,
      onSelect: () => void confirmDeletion(),
    },
  ];
  return {
    primaryAction,
    menuItems: actions.filter((action): action is MenuItem => action !== null && action !== primaryAction),
  };
}
