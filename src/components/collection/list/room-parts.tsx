import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { MenuButton } from "@/components/ui/icon-button";
import { SectionHeader } from "@/components/ui/section";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { CareStatuses } from "@/domain/collection/care-status";
import type { RoomNode } from "@/domain/collection/layout";
import { useContainerMenus } from "@/hooks/collection/use-container-menus";

export function RoomHeader({
  room,
  careStatuses,
}: {
  room: RoomNode;
  careStatuses: CareStatuses;
}): ReactElement {
  const { t } = useTranslation();
  const { listRoomActions } = useContainerMenus(careStatuses);
  return (
    <SectionHeader
      variant="title"
      title={room.name}
      trailing={
        <MenuButton
          accessibilityLabel={t("collection.actionsFor", { name: room.name })}
          items={listRoomActions(room)}
        />
      }
    />
  );
}

export function EmptyRoomCard({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text color="textSecondary">{t("collection.list.emptyRoom")}</Text>
      <Row wraps style={{ rowGap: 0 }}>
        {(["enclosure", "rack"] as const).map((type) => (
          <Chip
            key={type}
            label={t(`collection.add.${type}`)}
            leading={<Icon name={type} size={18} color="primary" />}
            onPress={() => router.push({ pathname: `/forms/${type}`, params: { roomId } })}
          />
        ))}
      </Row>
    </Card>
  );
}
