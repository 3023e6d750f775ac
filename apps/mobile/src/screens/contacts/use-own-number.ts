import { setOwnNumber } from "@festival/shared/contract/contacts";
import { z } from "zod";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { hashPhoneNumber } from "../../contacts/hashes";
import { showToast } from "../../ui/toast";
import { useShowContactStatus } from "./use-contact-matching";

const NOT_A_NUMBER = "Enter a number with its country code, such as +44 7700 900123";

const numberForm = z.object({
  number: z.string().transform(hashPhoneNumber).pipe(z.string(NOT_A_NUMBER)),
});

/** The form that saves the hash of my own number. */
export function useOwnNumber(onSaved?: () => void) {
  const api = useApi();
  const showStatus = useShowContactStatus();
  const { form, ...state } = useApiForm(numberForm, {
    defaultValues: { number: "" },
    async onSubmit({ number: hash }) {
      showStatus(await api.call(setOwnNumber, { body: { hash } }));
      form.reset();
      showToast("Friends who have your number can find you");
      onSaved?.();
    },
  });
  const isTyped = (): boolean => form.getValues("number").trim() !== "";
  return { ...state, isTyped };
}
