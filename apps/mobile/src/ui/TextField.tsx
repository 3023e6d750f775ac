import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useId, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

export interface TextFieldProps extends Omit<InputProps, "invalid"> {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  secureTextEntry,
  ...rest
}: TextFieldProps) {
  const noteId = useId();
  const [isRevealed, setRevealed] = useState(false);
  const note = error ?? hint;
  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="label" tone="quiet" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={note}
        {...(note && { "aria-describedby": noteId })}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        {...(secureTextEntry && { autoCapitalize: "none", autoCorrect: false })}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? "Hide what I typed" : "Show what I typed"}
              tone="quiet"
              size={20}
              onPress={() => setRevealed(!isRevealed)}
            />
          )
        }
        {...rest}
      />
      {note ? (
        <Text
          id={noteId}
          variant="caption"
          tone={error ? "danger" : "quiet"}
          role={error ? "alert" : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
