import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Scene } from "@/components/illustrations/habitat-scene";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SceneDisc } from "@/components/ui/scene-disc";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useLayout } from "@/hooks/ui/use-layout";

const SCENES = {
  prompt: { habitat: "desert", silhouette: "groundGecko" },
  empty: { habitat: "savanna", silhouette: "tortoise" },
} satisfies Record<string, Scene>;

/** Replaces the results. On a phone it is compact, so that its text is visible below the form. */
export function FinderMessage({ textKey }: { textKey: keyof typeof SCENES }): ReactElement {
  const { t } = useTranslation();
  const { isTablet, hasLargeText } = useLayout();
  const scene = SCENES[textKey];
  const { title, message } = t(`guides.finder.${textKey}`, { returnObjects: true });
  if (isTablet) return <EmptyState scene={scene} title={title} message={message} />;
  return (
    <Card>
      <Row gap="lg">
        {!hasLargeText && <SceneDisc scene={scene} size={80} />}
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
