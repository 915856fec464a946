import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CareDisc } from "@/components/care/care-disc";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { toCalendarDate } from "@/domain/calendar-date";
import { cleanText } from "@/domain/clean-text";
import type { CalendarDate } from "@/domain/records";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import type { TimelineEvent } from "@/state/care/event-queries";
import { formatShortDate } from "@/utils/format-date";
import { joinLabelParts, joinTextParts } from "@/utils/join-text";

/** A longer note is read in full on its form. */
const NOTE_PREVIEW_LENGTH = 240;

function getNotePreview(text: string): string {
  return text.length > NOTE_PREVIEW_LENGTH ? `${cleanText(text.slice(0, NOTE_PREVIEW_LENGTH))}…` : text;
}

type TimelineRowProps = { event: TimelineEvent; today: CalendarDate; showsAnimalName: boolean };

/** One event, which opens its form to be edited, backdated or deleted. */
export function TimelineRow({ event, today, showsAnimalName }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useMeasurementFormat();
  const date = toCalendarDate(event.at);
  const dateText = date === today ? t("common.today") : formatShortDate(date, today);
  const title = t(`animals.eventKinds.${event.kind}`);
  const details = [
    showsAnimalName && event.animalName,
    event.value !== null && formatWeight(event.value),
    event.itemName,
    event.text && getNotePreview(event.text),
  ].filter(Boolean);

  return (
    <ListRow
      title={title}
      subtitle={joinTextParts(details)}
      accessibilityLabel={joinLabelParts([title, ...details, dateText])}
      leading={<CareDisc kind={event.kind} />}
      value={
        <Text variant="figureSmall" color="textSecondary">
          {dateText}
        </Text>
      }
      onPress={() => router.navigate({ pathname: "/forms/event", params: { id: event.id } })}
    />
  );
}
