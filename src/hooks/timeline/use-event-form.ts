import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createEventFormRule, type EventFormInput, type EventFormValues } from "@/domain/animals/form-rules";
import { findReferenceGrams } from "@/domain/animals/weight-series";
import { getLaterDate, toCalendarDate } from "@/domain/calendar-date";
import { getDisplayWeight, isUnusualWeightChange } from "@/domain/care/weights";
import { createWeightRule } from "@/domain/input-rules";
import type { Animal, CareEvent, CareEventKind, Instant } from "@/domain/records";
import { useLogEvent } from "@/hooks/animals/use-log-event";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useMeasurementFormat, WEIGHT_FRACTION_DIGITS } from "@/hooks/settings/use-measurement-format";
import { useUnits } from "@/hooks/settings/use-units";
import { useConfirm } from "@/hooks/ui/use-confirm";
import type { FormSubmissionOptions } from "@/hooks/ui/use-form-submission";
import type { AnimalEventFields } from "@/state/care/animal-care";
import { listWeights } from "@/state/care/event-queries";
import { updateEvent } from "@/state/care/event-writes";
import { pickChangedFields } from "@/utils/changed-fields";
import { DECIMAL_SEPARATOR, formatNumberInput } from "@/utils/format-number";

export type EventForm = UseFormReturn<EventFormInput, unknown, EventFormValues>;

type EventFormOptions = {
  initialValues: EventFormValues;
  animalId: string | null;
  /** The time of the event being edited, whose weight is not compared with itself. */
  editedAt?: Instant;
  saveValues: (values: EventFormValues) => void;
};

type EventFormState = FormSubmissionOptions<EventFormInput, EventFormValues> & {
  /** The weight that a typed one is compared with. */
  referenceGrams: number | null;
};

function useEventForm({ initialValues, animalId, editedAt, saveValues }: EventFormOptions): EventFormState {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { weight: unit } = useUnits();
  const { formatWeight } = useMeasurementFormat();
  const { kind, date, value: initialGrams, text, itemName } = initialValues;
  // An event from a device whose clock is ahead stays editable.
  const latestDate = getLaterDate(useToday(), date);
  const weightRule = createWeightRule(unit, DECIMAL_SEPARATOR, initialGrams);

  const form = useForm<EventFormInput, unknown, EventFormValues>({
    resolver: (values, context, options) =>
      zodResolver(createEventFormRule(values.kind, latestDate, weightRule))(values, context, options),
    defaultValues: {
      kind,
      date,
      value:
        initialGrams === null
          ? ""
          : formatNumberInput(getDisplayWeight(initialGrams, unit), WEIGHT_FRACTION_DIGITS),
      text: text ?? "",
      itemName: itemName ?? "",
    },
  });

  const weights = useCollectionQuery(["careEvent"], listWeights, animalId ?? "");
  const referenceGrams = findReferenceGrams(
    weights.filter(({ at }) => at !== editedAt),
    useWatch({ control: form.control, name: "date" }),
  );

  /** Resolves with false when the weight looks like a typing error and the keeper goes back to correct it. */
  async function confirmWeight(grams: number | null): Promise<boolean> {
    if (grams === null || grams === initialGrams || referenceGrams === null) return true;
    if (!isUnusualWeightChange(referenceGrams, grams)) return true;
    return confirm({
      title: t("animals.eventForm.unusualWeight.title", { weight: formatWeight(grams) }),
      message: t("animals.eventForm.unusualWeight.message", { previousWeight: formatWeight(referenceGrams) }),
      confirmLabel: t("animals.eventForm.unusualWeight.confirm"),
      cancelLabel: t("animals.eventForm.unusualWeight.cancel"),
    });
  }

  async function saveConfirmedValues(values: EventFormValues): Promise<boolean> {
    if (!(await confirmWeight(values.value))) return false;
    saveValues(values);
    return true;
  }

  return { form, onSave: saveConfirmedValues, referenceGrams };
}

function toEventFields({ kind, date, value, text, itemName }: EventFormValues): AnimalEventFields {
  if (value !== null) return { kind: "weight", date, value };
  if (text !== null) return { kind: "note", date, text };
  return kind === "fed" || kind === "refused" ? { kind, date, itemName } : { kind: "shed", date };
}

export function useNewEventForm(animal: Animal, kind: CareEventKind): EventFormState {
  const today = useToday();
  const { logEvent } = useLogEvent(animal);
  return useEventForm({
    initialValues: { kind, date: today, value: null, text: null, itemName: null },
    animalId: animal.id,
    saveValues: (values) => logEvent(toEventFields(values)),
  });
}

export function useEditEventForm(event: CareEvent): EventFormState {
  const store = useCollectionStore();
  const initialValues = { ...event, date: toCalendarDate(event.at) };
  return useEventForm({
    initialValues,
    animalId: event.animalId,
    editedAt: event.at,
    saveValues: (values) => updateEvent(store, event.id, pickChangedFields(initialValues, values)),
  });
}
