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
import { CREATIVE_COMMONS_LICENSES } from "@/constants/credits";
import licenses from "@/constants/generated-licenses.json";
import { MAX_FORM_WIDTH, SPACING } from "@/constants/theme";

import { ExternalLinkRow } from "./external-link-row";

function LibraryRow({ name, license, textIndex }: (typeof licenses.libraries)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (textIndex === null) return <ListRow title={name} subtitle={license} />;
  return (
    <>
      <ListRow
        title={name}
        subtitle={license}
        trailing={<Icon name={isExpanded ? "remove" : "add"} size={18} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" style={styles.licenseText}>
          {licenses.texts[textIndex]}
        </Text>
      )}
    </>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("about.licenses.title")} maxContentWidth={MAX_FORM_WIDTH}>
      <ScreenScrollView>
        <Section title={t("about.licenses.creativeCommons")}>
          <RowGroup>
            {CREATIVE_COMMONS_LICENSES.map(({ name, url }) => (
              <ExternalLinkRow key={name} title={name} url={url} />
            ))}
          </RowGroup>
        </Section>
        <Section title={t("about.licenses.libraries")}>
          <RowGroup>
            {licenses.libraries.map((library) => (
              <LibraryRow key={library.name} {...library} />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  licenseText: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
