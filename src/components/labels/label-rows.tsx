import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import type { LabelContent } from "@/domain/labels/label-content";
import type { LabelGroupRow } from "@/domain/labels/label-list";
import type { LabelStock } from "@/domain/labels/label-stock";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { joinLabelParts } from "@/utils/join-text";

import { LabelFace } from "./label-face";

const MARK_SIZE = 24;
const BORDER_WIDTH = 1;
const MAX_PREVIEW_WIDTH = 400;

function SelectionMark({ isSelected }: { isSelected: boolean | "mixed" }): ReactElement {
  if (!isSelected) return <Icon name="circle" size={MARK_SIZE} color="textSecondary" />;
  return (
    <Icon name={isSelected === "mixed" ? "minusCircle" : "checkCircle"} size={MARK_SIZE} color="primary" />
  );
}

type GroupRowProps = { group: LabelGroupRow; selectedIds: ReadonlySet<string>; onToggle: () => void };

export function GroupRow({ group, selectedIds, onToggle }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const name = group.name ?? t("collection.list.unplaced");
  const totalCount = group.enclosureIds.length;
  const selectedCount = group.enclosureIds.filter((id) => selectedIds.has(id)).length;
  const isSelected = selectedCount === totalCount || (selectedCount > 0 && "mixed");
  const countText = <Text variant="caption">{t("labels.selectedOf", { selectedCount, totalCount })}</Text>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={t("labels.selectGroup", { name })}
      onPress={onToggle}
      style={[styles.row, group.type === "room" && styles.roomRow]}
    >
      <SelectionMark isSelected={isSelected} />
      <Column isFlexible>
        <Text variant={group.type === "room" ? "title" : "label"} numberOfLines={2}>
          {name}
        </Text>
        {hasLargeText && countText}
      </Column>
      {!hasLargeText && countText}
    </Touchable>
  );
}

type LabelRowProps = {
  label: LabelContent;
  stock: LabelStock;
  width: number;
  isEndAligned: boolean;
  isSelected: boolean;
  onToggle: () => void;
};

export function LabelRow({
  label,
  stock,
  width,
  isEndAligned,
  isSelected,
  onToggle,
}: LabelRowProps): ReactElement {
  const styles = useStyles();
  const previewWidth = Math.min(MAX_PREVIEW_WIDTH, width - MARK_SIZE - SPACING.md - 2 * BORDER_WIDTH);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={joinLabelParts([label.title, label.speciesNames])}
      onPress={onToggle}
      style={[styles.row, styles.labelRow, isEndAligned && styles.endAlignedRow]}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={[styles.preview, isSelected && styles.selectedPreview]}>
        <LabelFace label={label} stock={stock} pointsPerMm={previewWidth / stock.widthMm} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  roomRow: { marginTop: SPACING.md, paddingVertical: SPACING.xs },
  labelRow: { paddingVertical: SPACING.md / 2 },
  endAlignedRow: { justifyContent: "flex-end" },
  preview: {
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    overflow: "hidden",
  },
  selectedPreview: { borderColor: colors.primary },
}));
