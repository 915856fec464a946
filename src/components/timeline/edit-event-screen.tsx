import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form/form-screen";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { isMeal, MEAL_KINDS } from "@/domain/care/meals";
import type { CareEvent } from "@/domain/records";
import { useInitialRecord } from "@/hooks/database/use-initial-record";
import { useEventDeletion } from "@/hooks/timeline/use-event-deletion";
import { useEditEventForm } from "@/hooks/timeline/use-event-form";

import { EventFields } from "./event-fields";

function EditEventForm({ event }: { event: CareEvent }): ReactElement {
  const { t } = useTranslation();
  const { form, onSave, referenceGrams } = useEditEventForm(event);
  const deleteEvent = useEventDeletion(event.id, form);

  return (
    <FormScreen
      title={isMeal(event) ? t("animals.eventForm.mealTitle") : t(`animals.eventKinds.${event.kind}`)}
      form={form}
      onSave={onSave}
    >
      <EventFields
        control={form.control}
        kindOptions={isMeal(event) ? MEAL_KINDS : []}
        referenceGrams={referenceGrams}
      />
      <Button variant="danger" icon="delete" label={t("animals.eventForm.delete")} onPress={deleteEvent} />
    </FormScreen>
  );
}

export function EditEventScreen({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const event = useInitialRecord("careEvent", eventId);
  if (event && !event.deleted) return <EditEventForm event={event} />;
  return <NotFoundScreen title={t("animals.eventForm.notFound.title")} />;
}
