import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenColumns } from "@/components/ui/screen/screen-columns";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Row } from "@/components/ui/stack";
import { COLUMN_GAP, SPACING } from "@/constants/theme";
import { getColumnIndex, type LabelListRow } from "@/domain/labels/label-list";
import { useLabelExport } from "@/hooks/labels/use-label-export";
import { useLabelSelection } from "@/hooks/labels/use-label-selection";
import { useLabelSheet } from "@/hooks/labels/use-label-sheet";
import { useLayout } from "@/hooks/ui/use-layout";

import { LabelImage } from "./label-image";
import { GroupRow, LabelRow } from "./label-rows";
import { SheetOptions } from "./sheet-options";

const MIN_ROW_WIDTH = 300;
const LABEL_GAP = SPACING.lg;

function EmptyLabelsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("labels.title")}>
      <ScreenScrollView>
        <EmptyState
          scene={{ habitat: "savanna", silhouette: "gecko" }}
          title={t("labels.empty.title")}
          message={t("labels.empty.message")}
          action={{
            label: t("collection.add.enclosure"),
            icon: "add",
            onPress: () => router.push("/forms/enclosure"),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function LabelsScreen({ enclosureId }: { enclosureId?: string }): ReactElement {
  const { t } = useTranslation();
  const { isTablet, contentWidth, sidebarWidth } = useLayout();
  const { rows, enclosureIds, selectedIds, selectedLabels, toggleEnclosures, showAllEnclosures } =
    useLabelSelection(enclosureId);
  const sheet = useLabelSheet();
  const { activeFormat, imageRequest, sharePdf, shareImage } = useLabelExport(selectedLabels, sheet);
  if (rows.length === 0) return <EmptyLabelsScreen />;

  const listWidth = isTablet ? contentWidth - sidebarWidth - COLUMN_GAP : contentWidth;
  const columnCount = isTablet && listWidth >= 2 * MIN_ROW_WIDTH ? 2 : 1;
  const labelWidth = (listWidth - (columnCount - 1) * LABEL_GAP) / columnCount;
  const selectedCount = selectedLabels.length;

  function renderRow({ item, index }: { item: LabelListRow; index: number }): ReactElement {
    if (item.type !== "label") {
      return (
        <GroupRow
          group={item}
          selectedIds={selectedIds}
          onToggle={() => toggleEnclosures(item.enclosureIds)}
        />
      );
    }
    return (
      <LabelRow
        label={item.label}
        stock={sheet.stock}
        width={labelWidth}
        isEndAligned={getColumnIndex(rows, index, columnCount) > 0}
        isSelected={selectedIds.has(item.label.enclosureId)}
        onToggle={() => toggleEnclosures([item.label.enclosureId])}
      />
    );
  }

  const options = <SheetOptions sheet={sheet} selectedCount={selectedCount} />;
  const list = (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      numColumns={columnCount}
      overrideItemLayout={(layout, row) => {
        layout.span = row.type === "label" ? 1 : columnCount;
      }}
      ListHeaderComponent={isTablet ? null : options}
      ListFooterComponent={
        showAllEnclosures && <Button variant="text" label={t("labels.showAll")} onPress={showAllEnclosures} />
      }
    />
  );

  return (
    <Screen
      title={t("labels.title")}
      actions={
        <Button
          variant="text"
          label={t(selectedCount === enclosureIds.length ? "labels.selectNone" : "labels.selectAll")}
          onPress={() => toggleEnclosures(enclosureIds)}
          style={styles.headerButton}
        />
      }
      footer={
        <Row>
          <Button
            variant="secondary"
            icon="image"
            label={t("labels.image")}
            isLoading={activeFormat === "image"}
            onPress={shareImage}
            style={styles.footerButton}
          />
          <Button
            icon="share"
            label={selectedCount > 0 ? t("labels.pdfWithCount", { count: selectedCount }) : t("labels.pdf")}
            isLoading={activeFormat === "pdf"}
            onPress={sharePdf}
            style={styles.footerButton}
          />
        </Row>
      }
    >
      {isTablet ? (
        <ScreenColumns sidebar={<ScreenScrollView>{options}</ScreenScrollView>}>{list}</ScreenColumns>
      ) : (
        list
      )}
      {imageRequest && (
        <LabelImage labels={selectedLabels} stock={sheet.stock} onReady={imageRequest.resolve} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: SPACING.sm },
  footerButton: { flex: 1, paddingHorizontal: SPACING.md },
});
