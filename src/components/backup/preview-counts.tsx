import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, RowGroup } from "@/components/ui/card";
import { CountFigure } from "@/components/ui/count-figure";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import type { RestorePreview } from "@/state/backup/preview-restore";
import { formatNumber } from "@/utils/format-number";

const CONTENT_TYPES = [
  "animal",
  "careEvent",
  "clutch",
  "room",
  "rack",
  "enclosure",
  "schedule",
  "photo",
  "searchEntry",
] as const;

const CHANGES = [
  { kind: "added", icon: "add" },
  { kind: "updated", icon: "edit" },
  { kind: "removed", icon: "delete" },
  { kind: "newerHere", icon: "clock" },
  { kind: "unchanged", icon: "check" },
] as const;

export function ContentCounts({ preview }: { preview: RestorePreview }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const counts = { ...preview.recordCounts, photo: preview.photoCount };
  return (
    <Section title={t("backup.preview.contentsTitle")}>
      <Card style={styles.grid}>
        {CONTENT_TYPES.map((type) => {
          const count = counts[type] ?? 0;
          const label = t(`backup.preview.contents.${type}`, { count });
          return (
            <CountFigure
              key={type}
              count={count}
              label={label}
              style={{ width: hasLargeText ? "50%" : "33.3%" }}
            />
          );
        })}
      </Card>
    </Section>
  );
}

export function ChangeCounts({ preview }: { preview: RestorePreview }): ReactElement | null {
  const { t } = useTranslation();
  const changes = CHANGES.filter(({ kind }) => preview.changeCounts[kind]);
  if (changes.length === 0) return null;
  return (
    <Section title={t("backup.preview.changesTitle")}>
      <RowGroup>
        {changes.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            leading={<Icon name={icon} color="textSecondary" />}
            title={t(`backup.preview.changes.${kind}.title`)}
            subtitle={t(`backup.preview.changes.${kind}.text`)}
            trailing={<Text variant="figure">{formatNumber(preview.changeCounts[kind] ?? 0)}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md, columnGap: 0 },
});
