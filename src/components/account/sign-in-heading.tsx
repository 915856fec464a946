import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import type { Scene } from "@/components/illustrations/habitat-scene";
import { CenteredMessage } from "@/components/ui/centered-message";
import { SceneDisc } from "@/components/ui/scene-disc";
import { Column } from "@/components/ui/stack";
import { useLayout } from "@/hooks/ui/use-layout";

/** Small enough that the field and its button stay above the keyboard. */
const ILLUSTRATION_HEIGHT_RATIO = 0.12;

type SignInHeadingProps = { scene: Scene; title: string; message: string };

export function SignInHeading({ scene, title, message }: SignInHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  const { hasLargeText } = useLayout();
  return (
    <Column gap="md">
      {!hasLargeText && <SceneDisc scene={scene} size={height * ILLUSTRATION_HEIGHT_RATIO} />}
      <CenteredMessage title={title} message={message} gap="xs" />
    </Column>
  );
}
