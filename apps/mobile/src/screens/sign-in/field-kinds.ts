import type { TextInputProps } from "react-native";

// Keyboards and autofill for the fields that several forms have.

export const CURRENT_PASSWORD_FIELD = {
  secureTextEntry: true,
  autoComplete: "current-password",
} satisfies TextInputProps;

export const NEW_PASSWORD_FIELD = {
  secureTextEntry: true,
  autoComplete: "new-password",
  hint: "At least 8 characters",
} satisfies TextInputProps & { hint: string };

/** Makes the return key move on to another field. */
export const leadsTo = (focus: () => void) =>
  ({
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: focus,
  }) satisfies TextInputProps;
