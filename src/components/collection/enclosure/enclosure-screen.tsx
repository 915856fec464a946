import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimelineList } from "@/components/timeline/timeline-list";
import { MenuButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { Screen } from "@/components/ui/screen/screen";
import { Column, TabletColumns } from "@/components/ui/stack";
import { useEnclosureDetail } from "@/hooks/collection/use-enclosure-detail";

import { AnimalsSection, SchedulesSection } from "./enclosure-sections";
import { EnclosureSummary } from "./enclosure-summary";
import { SpeciesNeeds } from "./species-needs";

export function EnclosureScreen({ enclosureId }: { enclosureId: string }): ReactElement {
  const { t } = useTranslation();
  const detail = useEnclosureDetail(enclosureId);
  if (!detail) return <NotFoundScreen title={t("collection.enclosure.notFoundTitle")} />;

  const { stop, schedules, menuItems, restoreEnclosure } = detail;
  const { enclosure } = stop;
  return (
    <Screen
      title={enclosure.name}
      actions={<MenuButton variant="header" accessibilityLabel={t("common.moreActions")} items={menuItems} />}
    >
      <TimelineList ownerType="enclosure" ownerId={enclosureId}>
        {enclosure.deleted && (
          <Notice
            tone="warning"
            message={t("collection.enclosure.deletedElsewhere")}
            action={{ label: t("collection.enclosure.keep"), onPress: restoreEnclosure }}
          />
        )}
        <TabletColumns>
          <Column gap="lg">
            <EnclosureSummary stop={stop} />
            <AnimalsSection enclosure={enclosure} />
          </Column>
          <Column gap="lg">
            <SpeciesNeeds enclosure={enclosure} />
            <SchedulesSection enclosureId={enclosureId} schedules={schedules} />
          </Column>
        </TabletColumns>
      </TimelineList>
    </Screen>
  );
}
