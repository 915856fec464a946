import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NavigationRow } from "@/components/settings/navigation-row";
import { RowGroup } from "@/components/ui/card";
import { IntroCard } from "@/components/ui/intro-card";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Column, TabletColumns } from "@/components/ui/stack";
import { CREDITS, type Credit } from "@/constants/credits";

import { ExternalLinkRow } from "./external-link-row";

function CreditSection({
  group,
  footnote,
}: {
  group: keyof typeof CREDITS;
  footnote?: string;
}): ReactElement {
  const { t } = useTranslation();
  const credits: Credit[] = CREDITS[group];
  return (
    <Section title={t(`about.credits.${group}`)} footnote={footnote}>
      <RowGroup>
        {credits.map(({ name, author, license, url }) => (
          <ExternalLinkRow
            key={name}
            url={url}
            title={name}
            subtitle={license ? `${license} · ${author}` : author}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("about.title")}>
      <ScreenScrollView>
        <TabletColumns>
          <Column gap="lg">
            <IntroCard
              scene={{ habitat: "desert", silhouette: "tortoise" }}
              title={t("about.heading", { version: Constants.expoConfig?.version ?? "" })}
              message={t("about.message")}
            />
            <RowGroup>
              <NavigationRow
                href="/about-guides"
                icon="guides"
                accent="supplement"
                title={t("about.guides.title")}
                subtitle={t("about.guides.text")}
              />
              <NavigationRow
                href="/licenses"
                icon="document"
                accent="note"
                title={t("about.licenses.title")}
                subtitle={t("about.licenses.text")}
              />
            </RowGroup>
            <CreditSection group="artwork" footnote={t("about.artworkFootnote")} />
            <CreditSection group="weather" />
          </Column>
          <Column gap="lg">
            <CreditSection group="identification" />
            <CreditSection group="speciesData" footnote={t("about.speciesDataFootnote")} />
          </Column>
        </TabletColumns>
      </ScreenScrollView>
    </Screen>
  );
}
