import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { CREATIVE_COMMONS_LICENCES } from "@/constants/credits";
import licences from "@/constants/generated-licences.json";
import { FORM_MAX_WIDTH, SPACING } from "@/constants/theme";

import { ExternalLinkRow } from "./external-link-row";

function LibraryRow({ name, licence, textIndex }: (typeof licences.libraries)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (textIndex === null) return <ListRow title={name} subtitle={licence} />;
  return (
    <>
      <ListRow
        title={name}
        subtitle={licence}
        trailing={<Icon name={isExpanded ? "remove" : "add"} size={18} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" style={styles.licenceText}>
          {licences.texts[textIndex]}
        </Text>
      )}
    </>
  );
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("about.licences.title")} maxContentWidth={FORM_MAX_WIDTH}>
      <ScreenScrollView>
        <Section title={t("about.licences.creativeCommons")}>
          <RowGroup>
            {CREATIVE_COMMONS_LICENCES.map(({ name, url }) => (
              <ExternalLinkRow key={name} title={name} url={url} />
            ))}
          </RowGroup>
        </Section>
        <Section title={t("about.licences.libraries")}>
          <RowGroup>
            {licences.libraries.map((library) => (
              <LibraryRow key={library.name} {...library} />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  licenceText: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
