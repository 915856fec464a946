import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_FORM_WIDTH, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { CardSegment } from "../card";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { ListRow, type ListRowProps } from "../list-row";
import { SceneDisc } from "../scene-disc";
import { SearchField, type SearchFieldProps } from "../search-field";
import { Column, Row } from "../stack";
import { CompactTextScope, Text } from "../text";
import { VirtualList } from "../virtual-list";

export type PickerOption = Pick<ListRowProps, "title" | "subtitle" | "isSubtitleItalic" | "leading"> & {
  key: string;
  isSelected?: boolean;
  onSelect: () => void;
};

type PickerSheetProps = {
  title: string;
  options: PickerOption[];
  emptyMessage: string;
  search?: SearchFieldProps;
  onClose: () => void;
};

/** A modal, virtualized list of options that closes when one is selected. */
export function PickerSheet({
  title,
  options,
  emptyMessage,
  search,
  onClose,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInset = Platform.OS === "ios" ? 0 : insets.top;
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <Column isFlexible style={styles.sheet}>
        <Column isFlexible gap="sm" style={[styles.content, { paddingTop: topInset + SPACING.md }]}>
          <Row gap="md">
            <IconButton
              variant="header"
              icon="close"
              accessibilityLabel={t("common.cancel")}
              onPress={onClose}
            />
            <CompactTextScope>
              <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
            </CompactTextScope>
          </Row>
          {search && <SearchField {...search} />}
          <VirtualList
            data={options}
            keyExtractor={(option) => option.key}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode={Platform.select({ ios: "interactive", android: "on-drag" })}
            contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: insets.bottom + SPACING.xl }}
            ListEmptyComponent={
              <Column gap="lg" style={styles.emptyState}>
                <SceneDisc scene={{ habitat: "desert", silhouette: "gecko" }} size={96} />
                <Text color="textSecondary" isCentered>
                  {emptyMessage}
                </Text>
              </Column>
            }
            renderItem={({ item: { key: _key, isSelected = false, onSelect, ...row }, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
                <ListRow
                  {...row}
                  role="radio"
                  isChecked={isSelected}
                  trailing={isSelected ? <Icon name="check" color="primary" /> : null}
                  onPress={() => {
                    onSelect();
                    onClose();
                  }}
                />
              </CardSegment>
            )}
          />
        </Column>
      </Column>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: { backgroundColor: colors.background },
  content: { alignSelf: "center", width: "100%", maxWidth: MAX_FORM_WIDTH, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  emptyState: { padding: SPACING.xxl },
}));
