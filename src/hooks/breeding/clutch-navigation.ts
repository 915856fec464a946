import { router } from "expo-router";

import type { RecordedStage } from "@/domain/breeding/clutch-state";

export function openClutch(clutchId: string): void {
  router.push({ pathname: "/clutches/[id]", params: { id: clutchId } });
}

/** Opens the fields of `stage`, or every field without it. */
export function openClutchForm(clutchId: string, stage?: RecordedStage): void {
  router.push({ pathname: "/forms/clutch", params: { id: clutchId, stage } });
}

/** `previousId` is a clutch whose pairing the new one repeats. */
export function openPairingForm(previousId?: string): void {
  router.push({ pathname: "/forms/pairing", params: { previousId } });
}
