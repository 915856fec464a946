import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimelineList } from "@/components/timeline/timeline-list";
import { MenuButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenColumns } from "@/components/ui/screen/screen-columns";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { useEnclosureDetail } from "@/hooks/collection/use-enclosure-detail";
import { useLayout } from "@/hooks/ui/use-layout";

import { AnimalsSection, SchedulesSection } from "./enclosure-sections";
import { EnclosureSummary } from "./enclosure-summary";
import { SpeciesNeeds } from "./species-needs";

export function EnclosureScreen({ enclosureId }: { enclosureId: string }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const detail = useEnclosureDetail(enclosureId);
  if (!detail) return <NotFoundScreen title={t("collection.enclosure.notFoundTitle")} />;

  const { stop, schedules, menuItems, restoreEnclosure } = detail;
  const { enclosure } = stop;
  const overview = (
    <>
      {enclosure.deleted && (
        <Notice
          tone="warning"
          message={t("collection.enclosure.deletedElsewhere")}
          action={{ label: t("collection.enclosure.keep"), onPress: restoreEnclosure }}
        />
      )}
      <EnclosureSummary stop={stop} />
      <AnimalsSection enclosure={enclosure} />
      <SpeciesNeeds enclosure={enclosure} />
    </>
  );
  const timeline = (
    <TimelineList ownerType="enclosure" ownerId={enclosureId}>
      {!isTablet && overview}
      <SchedulesSection enclosureId={enclosureId} schedules={schedules} />
    </TimelineList>
  );

  return (
    <Screen
      title={enclosure.name}
      actions={<MenuButton variant="header" accessibilityLabel={t("common.moreActions")} items={menuItems} />}
    >
      {isTablet ? (
        <ScreenColumns sidebar={<ScreenScrollView>{overview}</ScreenScrollView>}>{timeline}</ScreenColumns>
      ) : (
        timeline
      )}
    </Screen>
  );
}
