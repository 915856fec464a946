import { chunk } from "es-toolkit/array/chunk";
import { range } from "es-toolkit/math/range";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaperSizeChips } from "@/components/printing/paper-size-chips";
import { RowGroup } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { countLabelsPerSheet, LABEL_SIZES } from "@/domain/labels/label-stock";
import type { LabelSheet } from "@/hooks/labels/use-label-sheet";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { setSetting } from "@/state/settings";

type SheetOptionsProps = { sheet: LabelSheet; selectedCount: number };

/** The cells of one sheet, with those that the selected labels will fill marked. */
function SheetGrid({
  sheet: { stock, startPosition, setStartPosition },
  selectedCount,
}: SheetOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = chunk(range(1, countLabelsPerSheet(stock) + 1), stock.columnCount);
  return (
    <Column gap="xs" role="radiogroup" aria-label={t("labels.sheet.startPosition")}>
      {rows.map((positions) => (
        <Row key={positions[0]} gap="xs">
          {positions.map((position) => (
            <Touchable
              key={position}
              role="radio"
              aria-checked={position === startPosition}
              accessibilityLabel={t("labels.sheet.position", { position })}
              onPress={() => setStartPosition(position)}
              style={[
                styles.cell,
                position < startPosition && styles.usedCell,
                position > startPosition && position < startPosition + selectedCount && styles.filledCell,
                position === startPosition && styles.startCell,
              ]}
            >
              <Text variant="figureSmall" color={position === startPosition ? "onPrimary" : "textSecondary"}>
                {position}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Chooses the paper, the label size and the first free label of a part-used sheet. */
export function SheetOptions({ sheet, selectedCount }: SheetOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useLayout();
  const [isExpanded, setIsExpanded] = useState(isTablet);
  const { stock, startPosition } = sheet;
  return (
    <Column gap="sm">
      <Row isSpread wraps>
        <ChipGroup
          accessibilityLabel={t("labels.labelSize")}
          options={LABEL_SIZES.map((value) => ({ value, label: t(`labels.labelSizes.${value}`) }))}
          value={stock.labelSize}
          onChange={(labelSize) => setSetting("labelSize", labelSize)}
        />
        <PaperSizeChips />
      </Row>
      <RowGroup>
        <ListRow
          title={t("labels.sheet.startAt", { position: startPosition })}
          subtitle={t("labels.sheet.stock", {
            productName: stock.productName,
            size: t(`labels.sheet.sizes.${stock.paperSize}.${stock.labelSize}`),
            count: countLabelsPerSheet(stock),
          })}
          trailing={
            <Icon name={isExpanded ? "chevronDown" : "chevronRight"} size={18} color="textSecondary" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <Column gap="md" style={styles.panel}>
            <Text variant="caption">{t("labels.sheet.instructions")}</Text>
            <SheetGrid sheet={sheet} selectedCount={selectedCount} />
          </Column>
        )}
      </RowGroup>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { padding: SPACING.lg },
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  usedCell: { backgroundColor: colors.surfaceInset, borderStyle: "dashed" },
  filledCell: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  startCell: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
