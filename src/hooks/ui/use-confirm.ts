import { useServices } from "@/services/services";

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Returns a function that shows a two-button dialog and resolves with true when it is confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ confirmLabel, isDestructive, ...request }) => {
    const choices = [{ value: "confirm", label: confirmLabel, isDestructive }];
    return (await dialogs.showDialog({ ...request, choices })) !== null;
  };
}
