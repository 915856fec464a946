import { getCareStatuses, type CareStatuses } from "@/domain/collection/care-status";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { listSchedules, SCHEDULE_TYPES } from "@/state/care/schedules";

export function useCareStatuses(): CareStatuses {
  return getCareStatuses(useCollectionQuery(SCHEDULE_TYPES, listSchedules), useToday());
}
