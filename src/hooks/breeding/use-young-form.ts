import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  countRemainingYoung,
  createYoungBatchRule,
  createYoungNames,
  MAX_BATCH_SIZE,
  type YoungBatch,
  type YoungBatchInput,
} from "@/domain/breeding/young";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { listAnimals } from "@/state/animals/animal-queries";
import type { ClutchDetail } from "@/state/breeding/clutch-queries";
import { addYoung } from "@/state/breeding/clutch-writes";

type YoungForm = {
  form: UseFormReturn<YoungBatchInput, unknown, YoungBatch>;
  maxCount: number;
  /** The names that saving would create; empty while the form is invalid. */
  previewNames: string[];
  saveBatch: (batch: YoungBatch) => void;
};

export function useYoungForm({ clutch, young }: ClutchDetail): YoungForm {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { offerUndo } = useWriteFeedback();
  const existingNames = useCollectionQuery(["animal"], listAnimals).map((animal) => animal.name);
  const remainingCount = countRemainingYoung(clutch, young.length);
  const maxCount = Math.min(remainingCount, MAX_BATCH_SIZE);
  const rule = createYoungBatchRule(remainingCount);
  const form = useForm({
    resolver: zodResolver(rule),
    defaultValues: {
      count: clutch.hatchlingCount === null ? "" : String(maxCount),
      namePrefix: t("breeding.youngForm.defaultPrefix", {
        female: clutch.female?.name ?? t("breeding.detail.young"),
        year: (clutch.hatchedOn ?? clutch.matedOn).slice(0, 4),
      }),
      enclosureId: null,
    },
  });
  const { data: validBatch } = rule.safeParse(useWatch({ control: form.control }));

  function saveBatch(batch: YoungBatch): void {
    const { undo } = addYoung(store, clutch.id, batch);
    offerUndo(t("breeding.toast.youngAdded", { count: batch.count }), undo);
  }

  return {
    form,
    maxCount,
    previewNames: validBatch ? createYoungNames(validBatch, young.length, existingNames) : [],
    saveBatch,
  };
}
