import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { radius, space } from "./metrics";
import { useTheme } from "./use-theme";

export interface InputProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The box that `TextField` and `SearchField` share. */
export function Input({ leading, trailing, invalid, style, onFocus, onBlur, ...rest }: InputProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const restingColor = isFocused ? colors.accentText : colors.fieldOutline;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: invalid ? colors.danger : restingColor },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accentText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...{ "aria-invalid": invalid }}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, rest.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: radius.control },
  leading: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    fontSize: 16,
    // The box shows focus, so the browser's own ring would double it.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: "top" },
});
