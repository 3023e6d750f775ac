import type { Relationship } from "@festival/shared/contract/users";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import UserMinus from "lucide-react-native/icons/user-minus";
import Volume from "lucide-react-native/icons/volume-2";
import VolumeOff from "lucide-react-native/icons/volume-off";
import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ActionSheet, type SheetAction } from "../../ui/ActionSheet";
import { IconButton } from "../../ui/IconButton";
import { firstName } from "./people-text";
import { ReportSheet, type ReportTarget } from "./ReportSheet";
import { type NamedPerson, useFriendActions } from "./use-friend-actions";

interface PersonMenuProps {
  person: NamedPerson;
  relationship: Relationship;
  /** Adds "Remove friend", "Withdraw request" or "Decline request". */
  friendshipId?: string | null;
  muted?: boolean;
  /** What "Report" is about, if not the person. */
  report?: ReportTarget;
  /** Listed first. They are all that my own menu has. */
  actions?: readonly SheetAction[];
  onBlocked?(): void;
  style?: StyleProp<ViewStyle>;
}

type Step = "menu" | "report" | "closed";

/** The "more" button beside a person or something of theirs: mute, remove, report and block. */
export function PersonMenu({ style, ...props }: PersonMenuProps) {
  const [step, setStep] = useState<Step>();
  if (props.relationship === "self" && !props.actions?.length) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`More options for ${props.person.displayName}`}
        tone="quiet"
        size={20}
        style={style}
        onPress={() => setStep("menu")}
      />
      {step && <Sheets {...props} step={step} setStep={setStep} />}
    </>
  );
}

function Sheets({
  person,
  relationship,
  friendshipId,
  muted,
  report = { subject: "person", subjectId: person.id },
  actions: first = [],
  onBlocked,
  step,
  setStep,
}: PersonMenuProps & { step: Step; setStep(step: Step): void }) {
  const friend = useFriendActions(person);
  const name = firstName(person);
  const actions = [...first];

  if (relationship === "friend") {
    actions.push({
      label: `${muted ? "Unmute" : "Mute"} ${name}`,
      subtitle: muted
        ? "Bring their cards back to your feed"
        : "Leave their cards out of your feed",
      icon: muted ? Volume : VolumeOff,
      onPress: () => friend.setMute(!muted),
    });
  }
  if (friendshipId && relationship !== "self" && relationship !== "none") {
    const endings = {
      friend: { label: "Remove friend", onPress: () => friend.remove(friendshipId) },
      requested: { label: "Withdraw request", onPress: () => friend.withdraw(friendshipId) },
      incoming: {
        label: "Decline request",
        onPress: () => friend.answer(friendshipId, "declined"),
      },
    };
    actions.push({ ...endings[relationship], icon: UserMinus });
  }
  if (relationship !== "self") {
    actions.push(
      {
        label: `Report ${report.subject === "person" ? name : report.subject}`,
        icon: Flag,
        onPress: () => setStep("report"),
      },
      {
        label: `Block ${name}`,
        icon: Ban,
        destructive: true,
        onPress: async () => (await friend.block()) && onBlocked?.(),
      },
    );
  }

  const close = () => setStep("closed");
  return (
    <>
      <ActionSheet
        open={step === "menu"}
        onClose={close}
        title={person.displayName}
        actions={actions}
      />
      <ReportSheet open={step === "report"} onClose={close} target={report} />
    </>
  );
}
