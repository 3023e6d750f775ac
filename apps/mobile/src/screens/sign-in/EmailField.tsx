import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { FormField } from "../../ui/FormField";
import { leadsTo } from "./field-kinds";

interface EmailFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  onChange(email: string): void;
  onNext(): void;
}

export function EmailField<Values extends { email: string }, Parsed>({
  control,
  onChange,
  onNext,
}: EmailFieldProps<Values, Parsed>) {
  return (
    <FormField
      control={control}
      name={"email" as FieldPath<Values>}
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...leadsTo(onNext)}
      onChange={({ nativeEvent }) => onChange(nativeEvent.text)}
    />
  );
}
