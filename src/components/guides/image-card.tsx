import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { SkeletonBlock, SkeletonText } from "@/components/ui/skeleton";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";

/** The shape of the server's thumbnails. */
const THUMBNAIL_ASPECT_RATIO = 4 / 3;

type ImageCardProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  isSubtitleItalic?: boolean;
  accessibilityLabel: string;
  aspectRatio?: number;
  onPress: () => void;
}>;

/** A pressable card with a title and a subtitle below its child, an image that fills its parent. */
export function ImageCard({
  title,
  subtitle,
  isSubtitleItalic,
  aspectRatio = THUMBNAIL_ASPECT_RATIO,
  children,
  ...touchable
}: ImageCardProps): ReactElement {
  return (
    <Touchable {...touchable} style={styles.fill}>
      <Card style={styles.card}>
        <View style={{ width: "100%", aspectRatio }}>{children}</View>
        <Column style={styles.names}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" isItalic={isSubtitleItalic}>
            {subtitle}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function ImageCardSkeleton({
  aspectRatio = THUMBNAIL_ASPECT_RATIO,
}: {
  aspectRatio?: number;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="100%" style={{ aspectRatio, borderRadius: 0 }} />
      <View style={styles.skeletonNames}>
        <SkeletonText widths={["75%", "55%"]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 0, gap: 0 },
  names: { padding: SPACING.md, paddingTop: SPACING.sm + 2 },
  skeletonNames: { padding: SPACING.md },
});
