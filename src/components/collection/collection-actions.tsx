import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScanButton } from "@/components/labels/scan-button";
import { MenuButton } from "@/components/ui/icon-button";
import type { MenuItem } from "@/services/native-controls";

/** The buttons in the Collection header. */
export function CollectionActions(): ReactElement {
  const { t } = useTranslation();
  const addItems: MenuItem[] = [
    { label: t("collection.add.animal"), icon: "animal", onSelect: () => router.push("/forms/animal") },
    {
      label: t("collection.add.enclosure"),
      icon: "enclosure",
      onSelect: () => router.push("/forms/enclosure"),
    },
    { label: t("collection.add.rack"), icon: "rack", onSelect: () => router.push("/forms/rack") },
    { label: t("collection.add.room"), icon: "room", onSelect: () => router.push("/forms/room") },
    { label: t("collection.add.schedule"), icon: "calendar", onSelect: () => router.push("/forms/schedule") },
    { label: t("importing.entry"), icon: "spreadsheet", onSelect: () => router.push("/forms/import") },
  ];
  return (
    <>
      <ScanButton />
      <MenuButton
        variant="header"
        icon="add"
        accessibilityLabel={t("collection.add.menu")}
        items={addItems}
      />
    </>
  );
}
