import type { Festival, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import { ALERT_MINUTES } from "@festival/shared/contract/plans";
import { clashes, progressOf } from "@festival/shared/rules/sets";
import { formatTimeRange } from "@festival/shared/time/format";
import { router } from "expo-router";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../api/use-now";
import { tick } from "../../device/haptics";
import type { Lineup } from "../../offline/downloads/lineup";
import { useFriendsAtSet } from "../../offline/react/use-downloads";
import { usePick, usePicks, usePlanActions } from "../../offline/react/use-plans";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Chip, ChipRow } from "../../ui/Chip";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { RowGroup } from "../../ui/RowGroup";
import { SectionHeading } from "../../ui/SectionHeading";
import { Sheet } from "../../ui/Sheet";
import { Span, Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { useTheme } from "../../ui/use-theme";
import { FriendStack } from "../people/FriendStack";
import { alertText, dayAndTimeText } from "./set-text";

interface SetSheetProps {
  festival: Festival;
  lineup: Lineup | null;
  /** The set to show; undefined closes the sheet. */
  setId: string | undefined;
  onClose(): void;
}

/** Everything about one set: when, with whom, what it clashes with, its alert and its artists. */
export function SetSheet({ festival, lineup, setId, onClose }: SetSheetProps) {
  const picked = usePicks(festival.id).find(({ set }) => set.id === setId);
  const set = picked?.set ?? (setId ? lineup?.setById.get(setId) : undefined);
  const stage = picked?.stage ?? (set && lineup?.stageById.get(set.stageId));
  const actions = usePlanActions();

  async function toggle() {
    if (!set) return;
    tick();
    onClose();
    if (!(await actions.togglePick(festival.id, set.id)) || !picked) return;
    const undo = () => actions.setAlert(festival.id, set.id, picked.item.alertMinutes);
    showToast(`Removed ${set.billing}`, { action: { label: "Undo", onPress: undo } });
  }

  return (
    <Sheet
      open={Boolean(set && stage)}
      onClose={onClose}
      title={set?.billing ?? ""}
      footer={
        picked ? (
          <Button variant="danger" label="Remove from my schedule" onPress={toggle} />
        ) : (
          !set?.cancelled && <Button label="Add to my schedule" onPress={toggle} />
        )
      }
    >
      {set && stage && <SetFacts {...{ festival, lineup, set, stage, onClose }} />}
    </Sheet>
  );
}

interface SetFactsProps extends Omit<SetSheetProps, "setId"> {
  set: FestivalSet;
  stage: Stage;
}

function SetFacts({ festival, lineup, set, stage, onClose }: SetFactsProps) {
  const { tint } = useTheme();
  const { setAlert } = usePlanActions();
  const item = usePick(set.id);
  const friends = useFriendsAtSet(festival.id, set.id);
  const rivals = usePicks(festival.id).filter(
    (pick) => pick.set.id !== set.id && clashes(pick.set, set),
  );
  const canAlert = progressOf(set, useNow()) === "upcoming" && !set.cancelled;
  const artists = set.artistIds.map((id) => ({ id, name: lineup?.artistById.get(id)?.name }));

  return (
    <>
      <Text tone="quiet">
        <Span bold style={{ color: tint(stage.colorHex).text }}>
          {stage.name}
        </Span>
        {" · "}
        <Span struck={set.cancelled}>{dayAndTimeText(set, festival)}</Span>
      </Text>
      {set.cancelled && <Banner tone="danger" message="This set is cancelled. It has no alert." />}
      {rivals.length > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`Clashes with ${rivals
            .map((pick) => `${pick.set.billing} (${formatTimeRange(pick.set, festival.timezone)})`)
            .join(", ")}`}
        />
      )}
      {friends.length > 0 && (
        <View style={styles.friends}>
          <FriendStack people={friends} />
          <Text variant="caption" tone="quiet" style={styles.names}>
            Picked by {friends.map(({ displayName }) => displayName).join(", ")}
          </Text>
        </View>
      )}
      {canAlert && (
        <View>
          <SectionHeading quiet title={item ? "Alert" : "Add with an alert"} />
          <ChipRow wrap>
            {ALERT_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                label={alertText(minutes)}
                selected={item?.alertMinutes === minutes}
                onPress={() => {
                  tick();
                  setAlert(festival.id, set.id, minutes);
                }}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {artists.length > 0 && (
        <RowGroup>
          {artists.map(({ id, name }) => (
            <ListRow
              key={id}
              icon={MicVocal}
              title={`About ${name ?? "the artist"}`}
              chevron
              onPress={() => {
                onClose();
                router.push(`/artist/${id}`);
              }}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  friends: { flexDirection: "row", alignItems: "center", gap: space.sm },
  names: { flex: 1 },
});
