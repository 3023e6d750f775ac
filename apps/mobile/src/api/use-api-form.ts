import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";
import { messageOf, RefusedError } from "./errors";

interface ApiFormOptions<Values, Parsed> {
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Parsed): Promise<unknown>;
}

/**
 * A form checked by the contract's own schema. A refusal that names a field shows beside it; any
 * other failure is `failure`, for a banner. What was typed stays.
 */
export function useApiForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  { defaultValues, onSubmit }: ApiFormOptions<NoInfer<Values>, NoInfer<Parsed>>,
) {
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  const validateAndSend = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof RefusedError ? error.field : undefined;
      const name = field && field in form.getValues() ? (field as FieldPath<Values>) : "root";
      form.setError(name, { message: messageOf(error) }, { shouldFocus: true });
    }
  });

  return {
    form,
    control: form.control,
    isSubmitting,
    failure: errors.root?.message,
    submit: () => void (isSubmitting || validateAndSend()),
  };
}
