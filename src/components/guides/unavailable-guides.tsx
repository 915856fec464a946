import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import type { RemoteStatus } from "@/hooks/guides/use-remote-data";

type UnavailableGuidesProps = { subject: "catalog" | "guide"; status: RemoteStatus; retry: () => void };

/** The whole content of a `Screen`: explains why guide content that is not cached could not be loaded. */
export function UnavailableGuides({ subject, status, retry }: UnavailableGuidesProps): ReactElement {
  const { t } = useTranslation();
  const cause = status === "offline" ? "offline" : "failed";
  return (
    <ScreenScrollView>
      <EmptyState
        scene={{ habitat: "mountain", silhouette: "chameleon", activityPeriod: "nocturnal" }}
        title={t(`guides.unavailable.${cause}.title`)}
        message={t(`guides.unavailable.${cause}.${subject}`)}
        action={{ label: t("common.retry"), icon: "refresh", onPress: retry }}
      />
    </ScreenScrollView>
  );
}
