import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import type { Scene } from "@/components/illustrations/habitat-scene";
import { SceneDisc } from "@/components/ui/scene-disc";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";

/** Small enough that the field and its button stay above the keyboard. */
const ILLUSTRATION_HEIGHT_RATIO = 0.12;

type SignInHeadingProps = { scene: Scene; title: string; message: string };

export function SignInHeading({ scene, title, message }: SignInHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Column gap="md">
      <SceneDisc scene={scene} size={height * ILLUSTRATION_HEIGHT_RATIO} />
      <Column gap="xs">
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
    </Column>
  );
}
