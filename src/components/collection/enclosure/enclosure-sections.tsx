import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { MenuButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import type { ScheduleWithSnooze } from "@/domain/care/due-dates";
import type { EnclosureNode } from "@/domain/collection/layout";
import type { Animal } from "@/domain/records";
import { useToday } from "@/hooks/database/use-today";

import { ANIMAL_ROW_AVATAR_SIZE, AnimalRow } from "../animal-row";
import { SCHEDULE_ROW_DISC_SIZE, ScheduleRow } from "./schedule-row";

/** `leadingWidth` is that of the picture in the rows above, so that the titles align. */
type AddRowProps = { label: string; leadingWidth: number; onPress: () => void };

function AddRow({ label, leadingWidth, onPress }: AddRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      titleColor="primary"
      leading={
        <View style={{ width: leadingWidth, alignItems: "center" }}>
          <Icon name="add" color="primary" />
        </View>
      }
      trailing={null}
      onPress={onPress}
    />
  );
}

function AnimalMenu({ animal: { id, name } }: { animal: Animal }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuButton
      accessibilityLabel={t("collection.actionsFor", { name })}
      items={[
        {
          label: t("collection.menu.editOrMove"),
          icon: "edit",
          onSelect: () => router.push({ pathname: "/forms/animal", params: { id } }),
        },
        {
          label: t("collection.swap.menu"),
          icon: "swap",
          onSelect: () => router.push({ pathname: "/forms/swap", params: { animalId: id } }),
        },
      ]}
    />
  );
}

export function AnimalsSection({ enclosure }: { enclosure: EnclosureNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("collection.enclosure.animals")}>
      <RowGroup>
        {enclosure.animals.map((animal) => (
          <AnimalRow key={animal.id} animal={animal} control={<AnimalMenu animal={animal} />} />
        ))}
        <AddRow
          label={t("collection.add.animal")}
          leadingWidth={enclosure.animals.length > 0 ? ANIMAL_ROW_AVATAR_SIZE : SCHEDULE_ROW_DISC_SIZE}
          onPress={() => router.push({ pathname: "/forms/animal", params: { enclosureId: enclosure.id } })}
        />
      </RowGroup>
    </Section>
  );
}

type SchedulesSectionProps = { enclosureId: string; schedules: ScheduleWithSnooze[] };

export function SchedulesSection({ enclosureId, schedules }: SchedulesSectionProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section title={t("collection.enclosure.schedules")}>
      <RowGroup>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} today={today} />
        ))}
        <AddRow
          label={t("collection.add.schedule")}
          leadingWidth={SCHEDULE_ROW_DISC_SIZE}
          onPress={() => router.push({ pathname: "/forms/schedule", params: { enclosureId } })}
        />
      </RowGroup>
    </Section>
  );
}
