import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FactSection, type Fact } from "@/components/ui/fact-section";
import { IntroCard } from "@/components/ui/intro-card";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Column, TabletColumns } from "@/components/ui/stack";
import { useServices } from "@/services/services";

const DISCS = {
  collection: { icon: "collection", accent: "supplement" },
  reminders: { icon: "reminder", accent: "food" },
  account: { icon: "sync", accent: "water" },
  deletion: { icon: "delete", accent: "weight" },
  guides: { icon: "guides", accent: "note" },
  identify: { icon: "identify", accent: "shed" },
  weather: { icon: "weatherClearDay", accent: "misting" },
  crashReports: { icon: "warning", accent: "refused" },
  noCrashReports: { icon: "warning", accent: "refused" },
} as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  function createFacts(keys: (keyof typeof DISCS)[]): Fact[] {
    return keys.map((key) => ({
      ...DISCS[key],
      ...t(`about.privacy.facts.${key}`, { returnObjects: true }),
    }));
  }

  return (
    <Screen title={t("about.privacy.title")}>
      <ScreenScrollView>
        <TabletColumns>
          <Column gap="lg">
            <IntroCard
              scene={{ habitat: "rainforest", silhouette: "chameleon" }}
              title={t("about.privacy.heading")}
              message={t("about.privacy.message")}
            />
            <FactSection
              title={t("about.privacy.deviceTitle")}
              facts={createFacts(["collection", "reminders"])}
            />
          </Column>
          <Column gap="lg">
            <FactSection
              title={t("about.privacy.accountTitle")}
              facts={createFacts(["account", "deletion"])}
            />
            <FactSection
              title={t("about.privacy.onlineTitle")}
              facts={createFacts([
                "guides",
                "identify",
                "weather",
                crashReporter.sendsReports ? "crashReports" : "noCrashReports",
              ])}
            />
          </Column>
        </TabletColumns>
      </ScreenScrollView>
    </Screen>
  );
}
