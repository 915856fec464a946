import { useTranslation } from "react-i18next";

import type { ScheduleWithSnooze } from "@/domain/care/due-dates";
import { getCareStatuses } from "@/domain/collection/care-status";
import type { RouteStop } from "@/domain/collection/layout";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import type { MenuItem } from "@/services/native-controls";
import { listEnclosureSchedules, SCHEDULE_TYPES } from "@/state/care/schedules";
import { findRouteStop, LAYOUT_TYPES } from "@/state/collection/layout-queries";
import { updateEnclosure } from "@/state/collection/layout-writes";
import { runUndoable } from "@/state/database/record-writes";

import { useContainerMenus } from "./use-container-menus";

type EnclosureDetail = {
  stop: RouteStop;
  schedules: ScheduleWithSnooze[];
  menuItems: MenuItem[];
  /** Revives an enclosure that another device deleted. */
  restoreEnclosure: () => void;
};

export function useEnclosureDetail(enclosureId: string): EnclosureDetail | undefined {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { runUndoableWrite } = useWriteFeedback();
  const stop = useCollectionQuery(LAYOUT_TYPES, findRouteStop, enclosureId);
  const schedules = useCollectionQuery(SCHEDULE_TYPES, listEnclosureSchedules, enclosureId);
  const { listEnclosureActions } = useContainerMenus(getCareStatuses(schedules, useToday()));
  if (!stop) return undefined;

  return {
    stop,
    schedules,
    menuItems: listEnclosureActions(stop.enclosure),
    restoreEnclosure: () =>
      runUndoableWrite(() => ({
        undo: runUndoable(store, () => updateEnclosure(store, enclosureId, {})).undo,
        message: t("collection.enclosure.kept", { name: stop.enclosure.name }),
      })),
  };
}
