import type { PropsWithChildren, ReactElement } from "react";

import type { Scene } from "@/components/illustrations/habitat-scene";
import { useLayout } from "@/hooks/ui/use-layout";

import { Card } from "./card";
import { SceneDisc } from "./scene-disc";
import { Column, Row } from "./stack";
import { Text } from "./text";

type IntroCardProps = PropsWithChildren<{ scene: Scene; title: string; message: string }>;

/** Opens a screen with an illustration and what the screen is for. Its children follow the text. */
export function IntroCard({ scene, title, message, children }: IntroCardProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Card>
      <Row gap="lg">
        {!hasLargeText && <SceneDisc scene={scene} size={88} />}
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
