import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountSection } from "@/components/account/account-section";
import { RemindersSection } from "@/components/reminders/reminders-section";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Column, TabletColumns } from "@/components/ui/stack";

import { AboutSection } from "./about-section";
import { DataSection } from "./data-section";
import { AppearanceSection, UnitsSection } from "./preference-sections";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant="large" title={t("common.tabs.settings")}>
      <ScreenScrollView>
        <TabletColumns>
          <Column gap="lg">
            <AccountSection />
            <RemindersSection />
            <UnitsSection />
          </Column>
          <Column gap="lg">
            <AppearanceSection />
            <DataSection />
            <AboutSection />
          </Column>
        </TabletColumns>
      </ScreenScrollView>
    </Screen>
  );
}
