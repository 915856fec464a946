import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalNotFoundScreen } from "@/components/animals/animal-not-found-screen";
import { FormScreen } from "@/components/ui/form/form-screen";
import type { EventFormValues } from "@/domain/animals/form-rules";
import type { Animal } from "@/domain/records";
import { useLogEvent } from "@/hooks/animals/use-log-event";
import { useInitialRecord } from "@/hooks/database/use-initial-record";
import { useToday } from "@/hooks/database/use-today";
import { useEventForm } from "@/hooks/timeline/use-event-form";
import type { AnimalEventFields } from "@/state/care/animal-care";

import { EventFields } from "./event-fields";

const ANIMAL_EVENT_KINDS = ["fed", "refused", "weight", "shed", "note"] as const;

/** Without a kind, the form offers all of them. */
type FixedKind = "weight" | "note" | undefined;

function toEventFields({ kind, date, value, text, itemName }: EventFormValues): AnimalEventFields {
  if (value !== null) return { kind: "weight", date, value };
  if (text !== null) return { kind: "note", date, text };
  return kind === "fed" || kind === "refused" ? { kind, date, itemName } : { kind: "shed", date };
}

function NewEventForm({ animal, kind }: { animal: Animal; kind: FixedKind }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { logEvent } = useLogEvent(animal);
  const { form, referenceGrams, confirmWeight } = useEventForm({
    initialValues: { kind: kind ?? "fed", date: today, value: null, text: null, itemName: null },
    animalId: animal.id,
  });

  async function saveEvent(values: EventFormValues): Promise<boolean> {
    if (!(await confirmWeight(values.value))) return false;
    logEvent(toEventFields(values));
    return true;
  }

  return (
    <FormScreen
      title={t(`animals.eventForm.newTitles.${kind ?? "any"}`, { name: animal.name })}
      form={form}
      onSave={saveEvent}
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
