import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { MAX_SEARCH_QUERY_LENGTH } from "@/domain/search-text";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Row } from "./stack";

export type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ placeholder, value, onChangeText, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          accessibilityLabel={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { paddingLeft: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.surfaceInset },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: 16, color: colors.text },
}));
