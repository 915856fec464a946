import type { ReactElement } from "react";
import { View } from "react-native";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { RADIUS } from "@/constants/theme";
import type { EnclosureNode } from "@/domain/collection/layout";
import { createStylesHook } from "@/hooks/ui/use-theme";

const DEFAULT_SIZE = 52;

export function IconThumbnail({
  icon,
  size = DEFAULT_SIZE,
}: {
  icon: IconName;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color="textSecondary" />
    </View>
  );
}

/** The picture of the enclosure's first animal, or an icon when it is empty. */
export function EnclosureThumbnail({
  enclosure,
  size = DEFAULT_SIZE,
}: {
  enclosure: EnclosureNode;
  size?: number;
}): ReactElement {
  const [animal] = enclosure.animals;
  return animal ? (
    <AnimalAvatar animal={animal} size={size} isRound={false} />
  ) : (
    <IconThumbnail icon="enclosure" size={size} />
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
}));
