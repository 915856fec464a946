import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Species } from "@/api/generated-types";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Column, Row, TabletColumns } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useServices } from "@/services/services";
import { joinLabelParts } from "@/utils/join-text";

type CitationRowProps = { title: string; url: string; caption?: string; number?: number };

function CitationRow({ title, url, caption, number }: CitationRowProps): ReactElement {
  const { system } = useServices();
  return (
    <Touchable
      role="link"
      accessibilityLabel={joinLabelParts([number?.toString(), title, caption])}
      onPress={() => void system.openUrl(url)}
    >
      <Row gap="md" style={styles.row}>
        {number !== undefined && (
          <Text variant="figureSmall" color="primary">
            {number}
          </Text>
        )}
        <Column isFlexible>
          <Text variant="caption" color="text">
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </Column>
        <Icon name="externalLink" size={16} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

export function GuideSources({
  guide: { sources, furtherReading, photoCredit },
}: {
  guide: Species;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TabletColumns>
      <Column gap="lg">
        <Section variant="title" title={t("guides.sources.title")}>
          <RowGroup>
            {sources.map(({ number, title, url, supports }) => (
              <CitationRow
                key={number}
                title={title}
                url={url}
                caption={t("guides.sources.usedFor", {
                  subjects: supports.map((subject) => t(`guides.sources.subjects.${subject}`)).join(", "),
                })}
                number={number}
              />
            ))}
          </RowGroup>
        </Section>
        {photoCredit && (
          <Section title={t("guides.sources.photo")}>
            <RowGroup>
              <CitationRow
                title={t("guides.sources.photoBy", { author: photoCredit.author })}
                caption={t("guides.sources.photoModified")}
                url={photoCredit.sourceUrl}
              />
              <CitationRow
                title={t("guides.sources.license", { license: photoCredit.license })}
                url={photoCredit.licenseUrl}
              />
            </RowGroup>
          </Section>
        )}
      </Column>
      <Column gap="lg">
        {furtherReading.length > 0 && (
          <Section
            variant="title"
            title={t("guides.sources.furtherReading")}
            footnote={t("guides.sources.furtherReadingNote")}
          >
            <RowGroup>
              {furtherReading.map((link) => (
                <CitationRow key={link.url} {...link} />
              ))}
            </RowGroup>
          </Section>
        )}
        <Notice
          message={t("guides.sources.disclaimer")}
          action={{ label: t("guides.about.title"), onPress: () => router.push("/about-guides") }}
        />
      </Column>
    </TabletColumns>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "flex-start",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
