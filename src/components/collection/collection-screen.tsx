import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Column } from "@/components/ui/stack";
import { useCollectionOverview } from "@/hooks/collection/use-collection-overview";

import { CollectionActions } from "./collection-actions";
import { CollectionChips } from "./collection-chips";
import { CollectionList } from "./list/collection-list";

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { layout, careStatuses, archivedAnimalCount, isEmpty, needsSchedules } = useCollectionOverview();
  const addRoomAction = { label: t("collection.add.room"), onPress: () => router.push("/forms/room") };
  const chips = <CollectionChips layout={layout} archivedAnimalCount={archivedAnimalCount} />;

  return (
    <Screen variant="large" title={t("common.tabs.collection")} actions={<CollectionActions />}>
      {isEmpty ? (
        <ScreenScrollView>
          {archivedAnimalCount > 0 && chips}
          <EmptyState
            scene={{ habitat: "rainforest", silhouette: "tortoise" }}
            title={t("collection.empty.title")}
            message={t("collection.empty.message")}
            action={{ ...addRoomAction, icon: "add" }}
            secondaryAction={{
              label: t("importing.entry"),
              icon: "spreadsheet",
              onPress: () => router.push("/forms/import"),
            }}
          />
        </ScreenScrollView>
      ) : (
        <CollectionList
          layout={layout}
          careStatuses={careStatuses}
          header={
            <Column gap="sm">
              {chips}
              {layout.rooms.length === 0 && (
                <Notice
                  tone="primary"
                  icon="room"
                  message={t("collection.list.noRooms")}
                  action={addRoomAction}
                />
              )}
              {needsSchedules && (
                <Notice
                  tone="primary"
                  icon="calendar"
                  message={t("collection.list.noSchedules")}
                  action={{
                    label: t("collection.add.schedule"),
                    onPress: () => router.push("/forms/schedule"),
                  }}
                />
              )}
            </Column>
          }
        />
      )}
    </Screen>
  );
}
