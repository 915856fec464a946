import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Species, SpeciesSummary } from "@/api/generated-types";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { MenuButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Hero } from "@/components/ui/screen/hero";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Column, Row, TabletColumns } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { formatGuideText } from "@/domain/guides/guide-text";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";
import { useGuide } from "@/hooks/guides/use-guide";
import { useUnits } from "@/hooks/settings/use-units";
import { useLayout } from "@/hooks/ui/use-layout";

import { SpeciesImage } from "../species-image";
import { UnavailableGuides } from "../unavailable-guides";
import { EnclosureCard, HumidityCard, TemperatureCard, UvbCard } from "./care-cards";
import { GuideFacts } from "./guide-facts";
import { GuideFactsSkeleton, GuideSkeleton } from "./guide-skeleton";
import { GuideSources } from "./guide-sources";
import { GuideText, ProvenanceBadge } from "./provenance";
import { WeatherCard } from "./weather-card";

const TEXT_TOPICS = ["diet", "breeding", "health"] as const;

export function GuideScreen({ speciesId }: { speciesId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: guide, status, retry } = useGuide(speciesId);
  const summary = useSpeciesSummary(speciesId);
  const { isWide } = useLayout();
  const species = guide ?? summary;

  if (status === "notFound") {
    return <NotFoundScreen title={t("guides.notFound.title")} message={t("guides.notFound.message")} />;
  }
  if (status === "offline" || status === "failed") {
    return (
      <Screen title={species?.commonName ?? ""}>
        <UnavailableGuides subject="guide" status={status} retry={retry} />
      </Screen>
    );
  }
  return (
    <Screen
      variant="hero"
      title={species?.commonName ?? ""}
      actions={species && <GuideMenu species={species} />}
      footer={
        <Button
          icon="add"
          label={t("guides.addToCollection")}
          onPress={() => router.push({ pathname: "/forms/animal", params: { speciesId } })}
        />
      }
    >
      <ScreenScrollView>
        <Hero
          heading={
            species && (
              <Column gap="lg">
                <GuideTitle species={species} />
                {isWide && (guide ? <GuideFacts guide={guide} /> : <GuideFactsSkeleton />)}
              </Column>
            )
          }
        >
          {species ? (
            <SpeciesImage species={species} photoUrl={guide?.photoUrl ?? species.thumbnailUrl} />
          ) : (
            <SkeletonBlock style={styles.imageSkeleton} />
          )}
        </Hero>
        {guide ? <GuideBody guide={guide} /> : <GuideSkeleton />}
      </ScreenScrollView>
    </Screen>
  );
}

function GuideMenu({ species }: { species: SpeciesSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuButton
      variant="header"
      accessibilityLabel={t("common.moreActions")}
      items={[
        {
          label: t("guides.relatedSpecies"),
          icon: "taxonomy",
          onSelect: () => router.push({ pathname: "/taxonomy", params: { taxonId: species.familyId } }),
        },
        { label: t("guides.about.title"), icon: "info", onSelect: () => router.push("/about-guides") },
      ]}
    />
  );
}

function GuideTitle({ species }: { species: SpeciesSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="display">
          {species.commonName}
        </Text>
        <Text color="textSecondary" isItalic>
          {species.scientificName}
        </Text>
      </Column>
      <Row wraps>
        <Badge label={t(`guides.groups.${species.group}`)} />
        <Badge label={t(`guides.activityPeriods.${species.activityPeriod}`)} />
        <Badge label={t(`guides.lifestyles.${species.lifestyle}`)} />
      </Row>
      {species.aliases.length > 0 && (
        <Text variant="caption">{t("guides.alsoKnownAs", { names: species.aliases.join(", ") })}</Text>
      )}
    </Column>
  );
}

function GuideBody({ guide }: { guide: Species }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { isWide } = useLayout();
  return (
    <Column gap="xl">
      <TabletColumns>
        <Column gap="xl">
          <Column gap="md">
            {guide.cautions.length > 0 && (
              <Notice tone="warning" message={formatGuideText(guide.cautions.join("\n\n"), units)} />
            )}
            <TemperatureCard guide={guide} />
            <HumidityCard guide={guide} />
            <EnclosureCard guide={guide} />
            <UvbCard guide={guide} />
          </Column>
          {!isWide && (
            <Section variant="title" title={t("guides.facts.title")}>
              <GuideFacts guide={guide} />
            </Section>
          )}
        </Column>
        <Column gap="xl">
          <WeatherCard guide={guide} />
          {TEXT_TOPICS.map((topic) => (
            <Section
              key={topic}
              variant="title"
              title={t(`guides.topics.${topic}`)}
              trailing={<ProvenanceBadge provenance={guide.provenance[topic]} />}
            >
              {guide[topic].split("\n\n").map((paragraph) => (
                <GuideText key={paragraph} text={paragraph} selectable />
              ))}
            </Section>
          ))}
        </Column>
      </TabletColumns>
      <GuideSources guide={guide} />
    </Column>
  );
}

const styles = StyleSheet.create({ imageSkeleton: { flex: 1, borderRadius: 0 } });
