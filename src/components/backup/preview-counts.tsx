import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { CountGrid } from "@/components/ui/count-grid";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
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
  { kind: "added", icon: "add", accent: "supplement" },
  { kind: "updated", icon: "edit", accent: "water" },
  { kind: "removed", icon: "delete", accent: "weight" },
  { kind: "newerHere", icon: "clock", accent: "food" },
  { kind: "unchanged", icon: "check", accent: "note" },
] as const;

export function ContentCounts({ preview }: { preview: RestorePreview }): ReactElement {
  const { t } = useTranslation();
  const counts = { ...preview.recordCounts, photo: preview.photoCount };
  return (
    <Section title={t("backup.preview.contentsTitle")}>
      <CountGrid
        columnCount={3}
        counts={CONTENT_TYPES.map((type) => {
          const count = counts[type] ?? 0;
          return { count, label: t(`backup.preview.contents.${type}`, { count }) };
        })}
      />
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
        {changes.map(({ kind, icon, accent }) => (
          <ListRow
            key={kind}
            leading={<IconDisc name={icon} accent={accent} />}
            title={t(`backup.preview.changes.${kind}.title`)}
            subtitle={t(`backup.preview.changes.${kind}.text`)}
            value={<Text variant="figure">{formatNumber(preview.changeCounts[kind] ?? 0)}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
