import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { swapFormRule } from "@/domain/collection/form-rules";
import { listRouteStops, type RouteStop } from "@/domain/collection/layout";
import type { Animal } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import { swapAnimals } from "@/state/animals/swap-animals";

import { useCollectionLayout } from "./use-collection-layout";

export type PlacedAnimal = Animal & { stop: RouteStop };
type SwapValues = z.output<typeof swapFormRule>;

type SwapForm = FormSubmissionOptions<SwapValues, SwapValues> & {
  animal: PlacedAnimal | undefined;
  otherAnimal: PlacedAnimal | undefined;
  candidates: PlacedAnimal[];
};

export function useSwapForm(animalId: string): SwapForm {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const { offerUndo } = useWriteFeedback();
  const form = useForm({
    resolver: zodResolver(swapFormRule),
    defaultValues: { otherAnimalId: "", movesSchedules: true },
  });
  const otherAnimalId = useWatch({ control: form.control, name: "otherAnimalId" });

  const placedAnimals = listRouteStops(useCollectionLayout()).flatMap((stop) =>
    stop.enclosure.animals.map((occupant) => ({ ...occupant, stop })),
  );
  const animal = placedAnimals.find(({ id }) => id === animalId);
  const candidates = placedAnimals.filter(({ enclosureId }) => enclosureId !== animal?.enclosureId);
  const otherAnimal = candidates.find(({ id }) => id === otherAnimalId);

  function saveSwap(values: SwapValues): void {
    if (!animal || !otherAnimal) throw new Error("An animal of the swap is no longer in an enclosure.");
    const undo = swapAnimals(store, { animalId, ...values });
    offerUndo(t("collection.swap.done", { first: animal.name, second: otherAnimal.name }), undo);
  }

  return { form, onSave: saveSwap, animal, otherAnimal, candidates };
}
