import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { SpeciesSummary } from "@/api/generated-types";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";

import { SpeciesImage } from "../species-image";

type SpeciesCardProps = { species: SpeciesSummary; onOpen: (speciesId: string) => void };

export function SpeciesCard({ species, onOpen }: SpeciesCardProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${species.commonName}, ${species.scientificName}`}
      onPress={() => onOpen(species.id)}
      style={styles.fill}
    >
      <Card style={styles.card}>
        <SpeciesImage species={species} style={styles.image} />
        <Column style={styles.names}>
          <Text variant="strong">{species.commonName}</Text>
          <Text variant="caption" isItalic>
            {species.scientificName}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 0, gap: 0 },
  image: { width: "100%", aspectRatio: 4 / 3 },
  names: { padding: SPACING.md, paddingTop: SPACING.sm + 2 },
});
