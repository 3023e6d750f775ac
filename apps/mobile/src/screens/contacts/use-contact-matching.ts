import {
  type ContactStatus,
  getContactStatus,
  replaceContacts,
} from "@festival/shared/contract/contacts";
import { listSuggestions } from "@festival/shared/contract/friends";
import { LIMITS } from "@festival/shared/limits";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { messageOf } from "../../api/errors";
import { keepOptions } from "../../api/read-cache";
import { readKey } from "../../api/read-key";
import { useApi } from "../../api/use-api";
import { hashContacts } from "../../contacts/hashes";
import { addressBook } from "../../device/contacts";
import { showToast } from "../../ui/toast";
import { numberText } from "../catalog/festival-text";

/** Asked again on foreground, since the user may be back from the system's settings. */
export const useContactAccess = () =>
  useQuery({
    queryKey: ["contact-access"],
    queryFn: addressBook.access,
    staleTime: 0,
    ...keepOptions("never"),
  });

/** Returns the way to show what the server now stores, and the matches that follow from it. */
export function useShowContactStatus(): (status: ContactStatus) => void {
  const reads = useQueryClient();
  return (status) => {
    reads.setQueryData(readKey(getContactStatus), status);
    reads.invalidateQueries({ queryKey: readKey(listSuggestions) });
  };
}

/** `mutate()` reads the address book and uploads its hashes. */
export function useContactMatching(onDone: (outcome: "matched" | "declined") => void) {
  const api = useApi();
  const access = useContactAccess();
  const showStatus = useShowContactStatus();
  return useMutation({
    async mutationFn(): Promise<"matched" | "declined"> {
      const details = await addressBook.read();
      access.refetch();
      if (!details) return "declined";
      const all = await hashContacts(details);
      const hashes = all.slice(0, LIMITS.contactHashes);
      showStatus(await api.call(replaceContacts, { body: { hashes } }));
      if (hashes.length < all.length) {
        showToast(
          `Only the first ${numberText(hashes.length)} numbers and addresses were matched.`,
        );
      }
      return "matched";
    },
    onSuccess: (outcome) => onDone(outcome),
    onError: (error) => showToast(messageOf(error), { tone: "danger" }),
  });
}
