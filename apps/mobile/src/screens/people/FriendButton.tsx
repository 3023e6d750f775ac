import type { Relationship } from "@festival/shared/contract/users";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { messageOf, RefusedError } from "../../api/errors";
import { tick } from "../../device/haptics";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { showToast } from "../../ui/toast";
import { type NamedPerson, useFriendActions } from "./use-friend-actions";

const LOOKS = {
  none: { short: "Add", long: "Add friend", icon: UserPlus },
  requested: { short: "Requested", long: "Requested", icon: Clock },
  incoming: { short: "Accept", long: "Accept request", icon: Check },
  friend: { short: "Friends", long: "Friends", icon: Check },
} as const;

interface FriendButtonProps {
  person: NamedPerson;
  relationship: Relationship;
  /** Lets a request be withdrawn. */
  friendshipId?: string | null;
  /** A full button, as on a profile, in place of a chip. */
  wide?: boolean;
}

export function FriendButton(props: FriendButtonProps) {
  // Starts afresh for another person, or when the server's word changes.
  return <RequestButton key={`${props.person.id} ${props.relationship}`} {...props} />;
}

function RequestButton({ person, wide, ...given }: FriendButtonProps) {
  const actions = useFriendActions(person);
  const [{ relationship, friendshipId }, setStanding] = useState(given);
  const [isBusy, setBusy] = useState(false);

  async function withdraw(id: string) {
    if (await actions.withdraw(id)) setStanding({ relationship: "none" });
  }

  async function request() {
    if (isBusy) return;
    tick();
    setBusy(true);
    try {
      const { id, status } = await actions.request();
      setStanding({
        relationship: status === "accepted" ? "friend" : "requested",
        friendshipId: id,
      });
    } catch (error) {
      const isRepeat = error instanceof RefusedError && error.status === 409;
      const action = friendshipId && { label: "Withdraw", onPress: () => withdraw(friendshipId) };
      showToast(messageOf(error), isRepeat ? { action: action || undefined } : { tone: "danger" });
    }
    setBusy(false);
  }

  if (relationship === "self") return null;
  const { short, long, icon } = LOOKS[relationship];
  if (relationship === "friend") return <Chip label={short} icon={icon} />;
  const control = { "aria-label": `${long}: ${person.displayName}`, onPress: request };
  if (!wide) return <Chip label={short} accented={relationship === "incoming"} {...control} />;
  const variant = relationship === "requested" ? "secondary" : "primary";
  return <Button label={long} icon={icon} variant={variant} busy={isBusy} {...control} />;
}
