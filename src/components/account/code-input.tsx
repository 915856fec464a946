import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/constants/theme";
import { CODE_DIGIT_COUNT } from "@/domain/sign-in-rules";
import { createStylesHook } from "@/hooks/ui/use-theme";

type CodeInputProps = {
  label: string;
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
};

/** Draws one cell per digit under a single text field, so that autofill, paste and screen readers work. */
export function CodeInput({ label, code, hasError, onChangeText }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === CODE_DIGIT_COUNT / 2 && styles.groupStart,
              hasError && styles.invalidCell,
              isFocused && index === code.length && styles.activeCell,
            ]}
          >
            <Text variant="figureLarge" style={styles.digit}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { flexDirection: "row", gap: SPACING.xs },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  groupStart: { marginLeft: SPACING.sm },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  digit: { fontSize: 24, lineHeight: 32 },
  // iOS delivers no touch, and so no paste menu, to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: "transparent" },
}));
