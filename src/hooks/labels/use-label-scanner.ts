import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";

import { parseLabelPayload } from "@/domain/labels/label-payload";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { listLabelMatches } from "@/state/labels/label-queries";

/** After going back, the label that was just opened is ignored this long, as it is often still in view. */
const RESCAN_DELAY_MS = 2500;
const UNKNOWN_NOTICE_DURATION_MS = 4000;

export type LabelScanner = {
  isUnknownLabelVisible: boolean;
  handlePayload: (payload: string) => void;
  /** Opens the enclosure, or the choice between several. Returns false when no enclosure has `labelCode`. */
  openLabel: (labelCode: string) => boolean;
};

export function useLabelScanner(): LabelScanner {
  const store = useCollectionStore();
  const [unknownScanCount, setUnknownScanCount] = useState(0);
  // The camera reports a code on every frame, also before the render that unmounts it.
  const scan = useRef({ isNavigating: false, openedCode: "", focusTime: 0 });

  useFocusEffect(
    useCallback(() => {
      scan.current = { ...scan.current, isNavigating: false, focusTime: Date.now() };
    }, []),
  );

  useEffect(() => {
    if (unknownScanCount === 0) return;
    const timer = setTimeout(() => setUnknownScanCount(0), UNKNOWN_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [unknownScanCount]);

  function openLabel(labelCode: string): boolean {
    if (scan.current.isNavigating) return true;
    const [match, ...otherMatches] = listLabelMatches(store, labelCode);
    if (!match) return false;

    scan.current = { ...scan.current, isNavigating: true, openedCode: labelCode };
    setUnknownScanCount(0);
    void notificationAsync(NotificationFeedbackType.Success);
    router.push(otherMatches.length > 0 ? `/label/${labelCode}` : `/enclosures/${match.enclosure.id}`);
    return true;
  }

  function handlePayload(payload: string): void {
    const { isNavigating, openedCode, focusTime } = scan.current;
    const labelCode = parseLabelPayload(payload);
    if (isNavigating || (labelCode === openedCode && Date.now() - focusTime < RESCAN_DELAY_MS)) return;
    if (labelCode === null || !openLabel(labelCode)) setUnknownScanCount((count) => count + 1);
  }

  return { isUnknownLabelVisible: unknownScanCount > 0, handlePayload, openLabel };
}
