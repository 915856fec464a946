import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IntroCard } from "@/components/ui/intro-card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenColumns } from "@/components/ui/screen/screen-columns";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { CREATIVE_COMMONS_LICENSES } from "@/constants/credits";
import licenses from "@/constants/generated-licenses.json";
import { RADIUS, SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { ExternalLinkRow } from "./external-link-row";

function LibraryRow({ name, license, textIndex }: (typeof licenses.libraries)[number]): ReactElement {
  const styles = useStyles();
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
        <View style={styles.licenseText}>
          <Text variant="caption">{licenses.texts[textIndex]}</Text>
        </View>
      )}
    </>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const introduction = (
    <>
      <IntroCard
        scene={{ habitat: "mountain", silhouette: "salamander" }}
        title={t("about.licenses.heading")}
        message={t("about.licenses.message")}
      />
      <Section title={t("about.licenses.creativeCommons")}>
        <RowGroup>
          {CREATIVE_COMMONS_LICENSES.map(({ name, fullName, url }) => (
            <ExternalLinkRow key={name} title={name} subtitle={fullName} url={url} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
  const libraryList = (
    <ScreenScrollView>
      {!isTablet && introduction}
      <Section title={t("about.licenses.libraries")}>
        <RowGroup>
          {licenses.libraries.map((library) => (
            <LibraryRow key={library.name} {...library} />
          ))}
        </RowGroup>
      </Section>
    </ScreenScrollView>
  );

  return (
    <Screen title={t("about.licenses.title")}>
      {isTablet ? (
        <ScreenColumns sidebar={<ScreenScrollView>{introduction}</ScreenScrollView>}>
          {libraryList}
        </ScreenColumns>
      ) : (
        libraryList
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  licenseText: {
    margin: SPACING.sm,
    marginTop: 0,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
}));
