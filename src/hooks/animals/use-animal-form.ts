import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  createAnimalFormRule,
  type AnimalFormInput,
  type AnimalFormValues,
} from "@/domain/animals/form-rules";
import type { Animal } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useCatalog } from "@/hooks/guides/use-catalog";
import { useConfirm } from "@/hooks/ui/use-confirm";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import { useShowToast } from "@/hooks/ui/use-toast";
import { createAnimal, updateAnimal } from "@/state/animals/animal-writes";
import { hasEnclosures } from "@/state/collection/layout-queries";
import { pickChangedFields } from "@/utils/changed-fields";
import { closeScreen } from "@/utils/navigation";

import { useLeftoverSchedulesOffer } from "./use-leftover-schedules-offer";

/** Edits `animal`, or creates one that starts with `speciesId` and `enclosureId`. */
export type AnimalFormOptions = { animal?: Animal; speciesId?: string; enclosureId?: string };

function getDefaultValues({ animal, speciesId, enclosureId }: AnimalFormOptions): AnimalFormInput {
  return {
    name: animal?.name ?? "",
    photoId: animal?.photoId ?? null,
    speciesId: animal?.speciesId ?? (speciesId || null),
    speciesName: animal?.speciesName ?? "",
    morph: animal?.morph ?? "",
    sex: animal?.sex ?? "unknown",
    hatchDate: animal?.hatchDate ?? null,
    hatchDatePrecision: animal?.hatchDatePrecision ?? "day",
    acquiredOn: animal?.acquiredOn ?? null,
    enclosureId: animal?.enclosureId ?? (enclosureId || null),
    statusChangedOn: animal?.statusChangedOn ?? null,
  };
}

export function useAnimalForm(
  options: AnimalFormOptions,
): FormSubmissionOptions<AnimalFormInput, AnimalFormValues> {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const { speciesById } = useCatalog();
  const offerLeftoverSchedules = useLeftoverSchedulesOffer();
  const form = useForm({
    resolver: zodResolver(createAnimalFormRule(today)),
    defaultValues: getDefaultValues(options),
  });
  /** Set when the keeper accepts the offer to create an enclosure for the new animal. */
  const animalIdToPlace = useRef<string>(null);

  async function saveNewAnimal(values: AnimalFormValues): Promise<void> {
    const guideName = values.speciesId ? speciesById.get(values.speciesId)?.commonName : undefined;
    const { id, name } = createAnimal(store, { ...values, speciesName: guideName ?? values.speciesName });
    const shouldCreateEnclosure =
      !hasEnclosures(store) &&
      (await confirm({
        title: t("animals.form.enclosureOffer.title", { name }),
        message: t("animals.form.enclosureOffer.message", { name }),
        confirmLabel: t("animals.form.enclosureOffer.confirm"),
        cancelLabel: t("animals.form.enclosureOffer.cancel"),
      }));
    if (shouldCreateEnclosure) {
      animalIdToPlace.current = id;
      return;
    }
    showToast({
      message: t("animals.form.added", { name }),
      action: { label: t("animals.form.view"), onPress: () => router.push(`/animals/${id}`) },
    });
  }

  async function saveAnimal(values: AnimalFormValues): Promise<void> {
    const { animal } = options;
    if (!animal) return saveNewAnimal(values);
    await offerLeftoverSchedules(updateAnimal(store, animal.id, pickChangedFields(animal, values)));
  }

  function leaveForm(): void {
    const animalId = animalIdToPlace.current;
    if (animalId) router.replace({ pathname: "/forms/enclosure", params: { animalId } });
    else closeScreen();
  }

  return { form, onSave: saveAnimal, onSaved: leaveForm };
}
