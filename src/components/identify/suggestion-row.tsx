import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ConfidenceLabel, Suggestion } from "@/api/generated-types";
import { SpeciesThumbnail } from "@/components/guides/species-image";
import { HabitatScene } from "@/components/illustrations/habitat-scene";
import { GROUP_SILHOUETTES } from "@/components/illustrations/species-scene";
import { Badge, type Tone } from "@/components/ui/badge";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";
import { useLayout } from "@/hooks/ui/use-layout";
import { joinLabelParts } from "@/utils/join-text";
import { openGuide } from "@/utils/navigation";

const THUMBNAIL_SIZE = 56;
const LABEL_TONES: Record<ConfidenceLabel, Tone> = {
  likely: "primary",
  possible: "warning",
  long_shot: "neutral",
};

function SuggestionThumbnail({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const species = useSpeciesSummary(suggestion.speciesId);
  if (species) return <SpeciesThumbnail species={species} size={THUMBNAIL_SIZE} />;
  return (
    <View aria-hidden style={styles.thumbnail}>
      <HabitatScene
        habitat="savanna"
        silhouette={GROUP_SILHOUETTES[suggestion.group]}
        seed={suggestion.scientificName}
      />
    </View>
  );
}

export function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { speciesId, speciesName, scientificName, confidenceLabel, isVenomous } = suggestion;
  const confidenceText = t(`identify.results.labels.${confidenceLabel}`);
  const venomText = isVenomous && t("identify.results.venomous");
  const guideText = t(speciesId ? "guides.viewGuide" : "identify.results.noGuide");
  const guideNote = (
    <Text variant={speciesId ? "captionStrong" : "caption"} color={speciesId ? "primary" : "textSecondary"}>
      {guideText}
    </Text>
  );
  const content = (
    <Row gap="md" style={styles.row}>
      <SuggestionThumbnail suggestion={suggestion} />
      <Column isFlexible>
        <Text variant="strong">{speciesName}</Text>
        {scientificName !== speciesName && (
          <Text variant="caption" isItalic>
            {scientificName}
          </Text>
        )}
        <Row wraps gap="xs" style={styles.badges}>
          <Badge label={confidenceText} tone={LABEL_TONES[confidenceLabel]} />
          {venomText && <Badge label={venomText} tone="danger" />}
        </Row>
        {hasLargeText && guideNote}
      </Column>
      {!hasLargeText && guideNote}
    </Row>
  );
  if (!speciesId) return content;
  return (
    <Touchable
      accessibilityLabel={joinLabelParts([speciesName, scientificName, confidenceText, venomText, guideText])}
      onPress={() => openGuide(speciesId)}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm + 2 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  badges: { marginTop: SPACING.xs },
});
