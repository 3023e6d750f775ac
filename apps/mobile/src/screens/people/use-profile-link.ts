import { listFriends } from "@festival/shared/contract/friends";
import { useApi } from "../../api/use-api";
import { useRead } from "../../api/use-read";
import { shareLink } from "../../device/share-link";
import { useAccount } from "../../session/use-account";
import { showToast } from "../../ui/toast";

/** The link to my profile, and the way to share it. */
export function useProfileLink(): { url: string; share(): void } {
  const { handle } = useAccount();
  const { baseUrl } = useApi();
  // The server knows its public address; with no signal, the one that the app calls will do.
  const known = useRead(listFriends, { query: { limit: 1 } }).data?.profileUrl;
  const url = known ?? `${baseUrl}/app/person/@${handle}`;
  const share = () =>
    shareLink({ title: `Plan festivals with me. I'm @${handle}.`, url }).catch(() =>
      showToast("Couldn't share the link", { tone: "danger" }),
    );
  return { url, share };
}
