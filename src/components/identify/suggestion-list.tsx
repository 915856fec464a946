import { uniq } from "es-toolkit/array/uniq";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { SpeciesGroup, Suggestion } from "@/api/generated-types";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/ui/use-theme";

import { SuggestionRow } from "./suggestion-row";

/** Returns the named group that every suggestion belongs to, if there is one. */
function findSharedGroup(suggestions: Suggestion[]): Exclude<SpeciesGroup, "other"> | undefined {
  const [group, ...otherGroups] = uniq(suggestions.map((suggestion) => suggestion.group));
  return otherGroups.length === 0 && group !== "other" ? group : undefined;
}

export function SuggestionList({ suggestions }: { suggestions: Suggestion[] }): ReactElement {
  const { t } = useTranslation();
  const sharedGroup = findSharedGroup(suggestions);
  const hasSnake = suggestions.some(({ group }) => group === "snakes");
  return (
    <>
      {suggestions.some(({ isVenomous }) => isVenomous) && (
        <Notice tone="danger" icon="warning" message={t("identify.results.venomWarning")} />
      )}
      <Section
        title={sharedGroup ? t(`identify.results.groups.${sharedGroup}`) : t("identify.results.title")}
      >
        <RowGroup>
          {suggestions.map((suggestion) => (
            <SuggestionRow key={suggestion.scientificName} suggestion={suggestion} />
          ))}
        </RowGroup>
      </Section>
      <Row style={styles.caution}>
        <Icon name="warning" size={18} color="warning" />
        <Column isFlexible>
          <Text variant="caption">
            {t(hasSnake ? "identify.results.snakeCaution" : "identify.results.caution")}
          </Text>
        </Column>
      </Row>
    </>
  );
}

export function SuggestionListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Section
      title={t("identify.progress")}
      trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
    >
      <Skeleton>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    </Section>
  );
}

const styles = StyleSheet.create({ caution: { alignItems: "flex-start" } });
