import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalNotFoundScreen } from "@/components/animals/animal-not-found-screen";
import { FormScreen } from "@/components/ui/form/form-screen";
import type { Animal } from "@/domain/records";
import { useInitialRecord } from "@/hooks/database/use-initial-record";
import { useNewEventForm } from "@/hooks/timeline/use-event-form";

import { EventFields } from "./event-fields";

const ANIMAL_EVENT_KINDS = ["fed", "refused", "weight", "shed", "note"] as const;

/** Without a kind, the form offers all of them. */
type FixedKind = "weight" | "note" | undefined;

function NewEventForm({ animal, kind }: { animal: Animal; kind: FixedKind }): ReactElement {
  const { t } = useTranslation();
  const { form, onSave, referenceGrams } = useNewEventForm(animal, kind ?? "fed");

  return (
    <FormScreen
      title={t(`animals.eventForm.newTitles.${kind ?? "any"}`, { name: animal.name })}
      form={form}
      onSave={onSave}
    >
      <EventFields
        control={form.control}
        kindOptions={kind ? [] : ANIMAL_EVENT_KINDS}
        referenceGrams={referenceGrams}
        autoFocus
      />
    </FormScreen>
  );
}

export function NewEventScreen({ animalId, kind }: { animalId: string; kind: FixedKind }): ReactElement {
  const animal = useInitialRecord("animal", animalId);
  return animal && !animal.deleted ? <NewEventForm animal={animal} kind={kind} /> : <AnimalNotFoundScreen />;
}
