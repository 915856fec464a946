import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalBreeding } from "@/components/breeding/animal-breeding";
import { EnclosurePickerSheet } from "@/components/collection/pickers/enclosure-picker-sheet";
import { TimelineList } from "@/components/timeline/timeline-list";
import { Button } from "@/components/ui/button";
import { Hero } from "@/components/ui/screen/hero";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenColumns } from "@/components/ui/screen/screen-columns";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Column } from "@/components/ui/stack";
import { RADIUS } from "@/constants/theme";
import { useAnimalActions } from "@/hooks/animals/use-animal-actions";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useLayout } from "@/hooks/ui/use-layout";
import { ANIMAL_DETAIL_TYPES, findAnimalDetail, type AnimalDetail } from "@/state/animals/animal-queries";

import { AnimalImage } from "../animal-image";
import { AnimalNotFoundScreen } from "../animal-not-found-screen";
import { AnimalIdentity } from "./animal-identity";
import { AnimalMenus } from "./animal-menus";
import { AnimalNotice } from "./animal-notice";
import { LastEventTiles } from "./last-event-tiles";
import { QuickBar } from "./quick-bar";
import { WeightCard } from "./weight-card";

function AnimalContent({ animal, location, lastFed, lastShed, weights }: AnimalDetail): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isWide } = useLayout();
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
    </Column>
  );
  const statistics = (
    <Column gap="md">
      <LastEventTiles lastFed={lastFed} lastShed={lastShed} />
      <WeightCard weights={weights} isArchived={isArchived} />
    </Column>
  );
  const breeding = <AnimalBreeding animal={animal} />;
  const timelineProps = {
    ownerType: "animal",
    ownerId: animal.id,
    headerAction: (
      <Button
        variant="text"
        label={t("animals.timeline.addEntry")}
        onPress={() => router.push({ pathname: "/forms/new-event", params: { animalId: animal.id } })}
      />
    ),
  } as const;

  return (
    <Screen
      variant={isTablet ? "standard" : "hero"}
      // A tablet's sidebar shows the name.
      title={isTablet ? "" : animal.name}
      actions={<AnimalMenus animal={animal} actions={actions} onMove={openPicker} />}
      footer={!isArchived && <QuickBar animal={animal} />}
    >
      {isTablet ? (
        <ScreenColumns
          sidebar={
            <ScreenScrollView>
              <AnimalImage
                animal={animal}
                style={{ aspectRatio: isWide ? 4 / 3 : 1, borderRadius: RADIUS.card }}
              />
              {summary}
              {breeding}
            </ScreenScrollView>
          }
        >
          <TimelineList {...timelineProps}>{statistics}</TimelineList>
        </ScreenColumns>
      ) : (
        <TimelineList {...timelineProps}>
          <Hero isCompact>
            <AnimalImage animal={animal} />
          </Hero>
          {summary}
          {statistics}
          {breeding}
        </TimelineList>
      )}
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
