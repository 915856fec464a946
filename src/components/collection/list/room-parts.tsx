import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { MenuButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section";
import type { CareStatuses } from "@/domain/collection/care-status";
import type { RoomNode } from "@/domain/collection/layout";
import { useContainerMenus } from "@/hooks/collection/use-container-menus";

import { IconThumbnail } from "../enclosure-thumbnail";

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
    <RowGroup>
      {(["enclosure", "rack"] as const).map((type) => (
        <ListRow
          key={type}
          title={t(`collection.add.${type}`)}
          titleColor="primary"
          subtitle={t(`collection.list.emptyRoom.${type}`)}
          leading={<IconThumbnail icon={type} />}
          onPress={() => router.push({ pathname: `/forms/${type}`, params: { roomId } })}
        />
      ))}
    </RowGroup>
  );
}
