import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";

import { NavigationRow } from "./navigation-row";

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("about.sectionTitle")}>
      <RowGroup>
        <NavigationRow href="/privacy" icon="privacy" accent="cleaning" title={t("about.privacy.title")} />
        <NavigationRow href="/about" icon="info" accent="note" title={t("about.title")} />
      </RowGroup>
    </Section>
  );
}
