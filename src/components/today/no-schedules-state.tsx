import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HatchingSection } from "@/components/breeding/hatching-section";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { listRouteStops, type Layout } from "@/domain/collection/layout";

/** Leads to the schedule form, or to Collection when there is no enclosure. */
export function NoSchedulesState({ layout }: { layout: Layout }): ReactElement {
  const { t } = useTranslation();
  const hasEnclosures = listRouteStops(layout).length > 0;
  return (
    <ScreenScrollView>
      <HatchingSection />
      <EmptyState
        scene={{ habitat: "savanna", silhouette: "tortoise" }}
        title={t("today.empty.title")}
        message={t(hasEnclosures ? "today.empty.noSchedules" : "today.empty.noEnclosures")}
        action={
          hasEnclosures
            ? {
                label: t("collection.add.schedule"),
                icon: "add",
                onPress: () => router.push("/forms/schedule"),
              }
            : { label: t("today.empty.openCollection"), onPress: () => router.navigate("/collection") }
        }
      />
    </ScreenScrollView>
  );
}
