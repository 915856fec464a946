import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalBreeding } from "@/components/breeding/animal-breeding";
import { EnclosurePickerSheet } from "@/components/collection/pickers/enclosure-picker-sheet";
import { TimelineList } from "@/components/timeline/timeline-list";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen/screen";
import { Column, TabletColumns } from "@/components/ui/stack";
import { useAnimalActions } from "@/hooks/animals/use-animal-actions";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useLayout } from "@/hooks/ui/use-layout";
import { ANIMAL_DETAIL_TYPES, findAnimalDetail, type AnimalDetail } from "@/state/animals/animal-queries";

import { AnimalNotFoundScreen } from "../animal-not-found-screen";
import { AnimalHero } from "./animal-hero";
import { AnimalIdentity } from "./animal-identity";
import { AnimalMenus } from "./animal-menus";
import { AnimalNotice } from "./animal-notice";
import { LastEventTiles } from "./last-event-tiles";
import { QuickBar } from "./quick-bar";
import { WeightCard } from "./weight-card";

function AnimalContent({ animal, location, lastFed, lastShed, weights }: AnimalDetail): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const actions = useAnimalActions(animal);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const isArchived = animal.status !== "active";
  const summary = (
    <Column gap="md">
      <AnimalIdentity animal={animal} location={location} />
      <AnimalNotice
        animal={animal}
        location={location}
        onMove={openPicker}
        onRestore={() => actions.setStatus("active")}
      />
      <LastEventTiles lastFed={lastFed} lastShed={lastShed} />
    </Column>
  );
  const weightCard = <WeightCard weights={weights} isArchived={isArchived} />;

  return (
    <Screen
      variant="hero"
      title={animal.name}
      actions={<AnimalMenus animal={animal} actions={actions} onMove={openPicker} />}
      footer={!isArchived && <QuickBar animal={animal} />}
    >
      <TimelineList
        ownerType="animal"
        ownerId={animal.id}
        headerAction={
          <Button
            variant="text"
            label={t("animals.timeline.addEntry")}
            onPress={() => router.push({ pathname: "/forms/new-event", params: { animalId: animal.id } })}
          />
        }
      >
        <AnimalHero animal={animal} heading={isWide && summary} />
        {isWide ? (
          weightCard
        ) : (
          <TabletColumns>
            {summary}
            {weightCard}
          </TabletColumns>
        )}
        <AnimalBreeding animal={animal} />
      </TimelineList>
      {isPickerOpen && (
        <EnclosurePickerSheet
          title={t("animals.actions.moveTitle", { name: animal.name })}
          selectedId={animal.enclosureId}
          onSelect={actions.moveAnimal}
          onSelectNone={() => actions.moveAnimal(null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export function AnimalScreen({ animalId }: { animalId: string }): ReactElement {
  const detail = useCollectionQuery(ANIMAL_DETAIL_TYPES, findAnimalDetail, animalId);
  return detail ? <AnimalContent {...detail} /> : <AnimalNotFoundScreen />;
}
