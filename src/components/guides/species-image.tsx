import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { SpeciesSummary } from "@/api/generated-types";
import { HabitatScene, type Scene } from "@/components/illustrations/habitat-scene";
import { getSpeciesScene } from "@/components/illustrations/species-scene";
import { RADIUS } from "@/constants/theme";

const UNKNOWN_SPECIES_SCENE: Scene = { habitat: "savanna", silhouette: "hatchling" };

type SpeciesImageProps = {
  /** Undefined for an animal whose species has no guide. */
  species: SpeciesSummary | undefined;
  /** Defaults to the species' thumbnail. */
  photoUrl?: string | null;
  /** The keeper's photo, which replaces the species' and is cropped at its center. */
  ownPhotoUri?: string | null;
  style?: StyleProp<ViewStyle>;
};

/** The species' illustration, covered by its photo once that has loaded. Fills its parent by default. */
export function SpeciesImage({
  species,
  photoUrl = species?.thumbnailUrl,
  ownPhotoUri,
  style = StyleSheet.absoluteFill,
}: SpeciesImageProps): ReactElement {
  const source = ownPhotoUri ?? photoUrl;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <HabitatScene {...(species ? getSpeciesScene(species) : UNKNOWN_SPECIES_SCENE)} />
      {source ? (
        <Image
          source={source}
          recyclingKey={source}
          alt=""
          contentFit="cover"
          contentPosition={ownPhotoUri ? undefined : species?.cropPosition}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

type SpeciesThumbnailProps = Omit<SpeciesImageProps, "style"> & { size?: number; isRound?: boolean };

export function SpeciesThumbnail({ size = 52, isRound, ...props }: SpeciesThumbnailProps): ReactElement {
  return (
    <SpeciesImage
      {...props}
      style={{ width: size, height: size, borderRadius: isRound ? RADIUS.pill : RADIUS.control }}
    />
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
