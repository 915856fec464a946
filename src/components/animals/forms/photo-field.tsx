import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { usePhotoMenuItems } from "@/hooks/photos/use-photo-menu-items";
import { useServices } from "@/services/services";

import { AnimalAvatar } from "../animal-avatar";
import type { AnimalFormControl } from "./animal-form-control";

const AVATAR_SIZE = 88;

export function PhotoField({ control }: { control: AnimalFormControl }): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices();
  const { field } = useController({ control, name: "photoId" });
  const speciesId = useWatch({ control, name: "speciesId" });
  const items = usePhotoMenuItems(field.value, field.onChange);
  const label = t(field.value ? "photos.change" : "photos.add");
  return (
    <Column style={styles.centered}>
      <Menu accessibilityLabel={label} items={items}>
        <Column gap="sm" style={styles.centered}>
          <AnimalAvatar animal={{ speciesId, photoId: field.value }} size={AVATAR_SIZE} />
          <Text variant="strong" color="primary">
            {label}
          </Text>
        </Column>
      </Menu>
    </Column>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: "center" } });
