import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { messageOf, RefusedError } from "../../api/errors";
import { useApiForm } from "../../api/use-api-form";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { confirm, confirmDiscard } from "../../ui/confirm";
import { Sheet } from "../../ui/Sheet";
import { showToast } from "../../ui/toast";

interface EditSheetProps<Stored, Values extends FieldValues, Parsed> {
  title: string;
  schema: z.ZodType<Parsed, Values>;
  /** Undefined for a new record. */
  stored: Stored | undefined;
  valuesOf(stored: Stored | undefined): DefaultValues<NoInfer<Values>>;
  save(values: NoInfer<Parsed>, basedOn: Stored | undefined): Promise<unknown>;
  /** The record as the server has it now. */
  reload(stored: Stored | undefined): Promise<Stored | undefined>;
  removal?: { label: string; question: string; remove(): Promise<unknown> };
  tall?: boolean;
  onClosed(): void;
  children(form: UseFormReturn<Values, unknown, Parsed>): ReactNode;
}

/** The form of one catalog record. It is open from when it is mounted until `onClosed`. */
export function EditSheet<Stored, Values extends FieldValues, Parsed>(
  props: EditSheetProps<Stored, Values, Parsed>,
) {
  const { valuesOf, removal } = props;
  const reads = useQueryClient();
  const [isOpen, setOpen] = useState(true);
  const [basedOn, setBasedOn] = useState(props.stored);
  const [isStale, setStale] = useState(false);

  function finish(message: string) {
    // The catalog shows on nearly every screen.
    reads.invalidateQueries();
    setOpen(false);
    showToast(message);
  }

  const { form, submit, isSubmitting, failure } = useApiForm(props.schema, {
    defaultValues: valuesOf(basedOn),
    async onSubmit(values) {
      try {
        await props.save(values, basedOn);
      } catch (error) {
        if (!(error instanceof RefusedError)) throw error;
        setStale(error.field === "basedOn");
        const field = error.field?.replace(/^values\.|\.\d+$/g, "");
        throw new RefusedError(error.status, { code: error.code, message: error.message, field });
      }
      finish("Saved");
    },
  });
  const { isDirty, errors } = form.formState;

  const mayDiscard = async () => !isDirty || confirmDiscard();
  const showFailure = (error: unknown) => form.setError("root", { message: messageOf(error) });

  async function loadTheirs() {
    if (!(await mayDiscard())) return;
    const fresh = await props.reload(basedOn);
    setBasedOn(fresh);
    setStale(false);
    form.reset(valuesOf(fresh));
  }

  async function remove() {
    const question = { title: removal!.question, confirmLabel: removal!.label, destructive: true };
    if (!(await confirm(question))) return;
    await removal!.remove();
    finish("Removed");
  }

  // The field at fault may be scrolled out of view.
  const problem = failure ?? (Object.keys(errors).length > 0 && "Correct the marked fields.");
  const theirs = { label: "Load theirs", onPress: () => loadTheirs().catch(showFailure) };
  return (
    <Sheet
      open={isOpen}
      tall={props.tall}
      title={props.title}
      onClose={async () => (await mayDiscard()) && setOpen(false)}
      onClosed={props.onClosed}
      footer={
        <>
          {problem && (
            <Banner tone="danger" message={problem} action={isStale ? theirs : undefined} />
          )}
          <Button label="Save" busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      {props.children(form)}
      {removal && (
        <Button
          variant="danger"
          label={removal.label}
          onPress={() => remove().catch(showFailure)}
        />
      )}
    </Sheet>
  );
}
