import type { ArchivedFestival } from "@festival/shared/contract/archive";
import { LIMITS } from "@festival/shared/limits";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { ArchiveChange } from "../../offline/plans/actions";
import { usePlanActions } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { confirmDiscard } from "../../ui/confirm";
import { space } from "../../ui/metrics";
import { Sheet } from "../../ui/Sheet";
import { SwitchRow } from "../../ui/SwitchRow";
import { TextField } from "../../ui/TextField";
import { Companions } from "./Companions";

/** One set, or all the sets of a festival. */
export type ArchiveSelection = ArchivedFestival;

/** Saves only the fields that were touched, so each set keeps the rest of its own. */
export function ArchiveSheet(props: ArchiveSelection & { onClosed(): void }) {
  const { festival, entries, onClosed } = props;
  const { editArchive } = usePlanActions();
  const [isOpen, setOpen] = useState(true);
  const [change, setChange] = useState<ArchiveChange>({});
  const edit = (fields: ArchiveChange) => setChange({ ...change, ...fields });
  const only = entries.length === 1 ? entries[0] : undefined;
  const isTouched = Object.keys(change).length > 0;
  const note = change.note ?? only?.note ?? "";
  const commonCompanions = entries
    .map((entry) => entry.companions.map(({ id }) => id))
    .reduce((common, ids) => common.filter((id) => ids.includes(id)));

  async function save() {
    const { companions, ...rest } = change;
    if (!isTouched) return setOpen(false);
    const saves = entries.map((entry) => {
      const own = entry.companions
        .map(({ id }) => id)
        .filter((id) => !commonCompanions.includes(id));
      const fields = companions ? { ...rest, companions: [...own, ...companions] } : rest;
      return editArchive(festival.id, [entry.set.id], fields);
    });
    if ((await Promise.all(saves)).every(Boolean)) setOpen(false);
  }

  async function close() {
    if (!isTouched || (await confirmDiscard())) setOpen(false);
  }

  return (
    <Sheet
      open={isOpen}
      onClose={close}
      onClosed={onClosed}
      title={only ? only.set.billing : `All sets at ${festival.name}`}
      footer={<Button label="Save" onPress={save} />}
      flush
    >
      <SwitchRow
        title={only ? "I saw this set" : "I saw all of them"}
        value={change.attended ?? entries.every((entry) => entry.attended !== false)}
        onChange={(attended) => edit({ attended })}
      />
      <SwitchRow
        title="Share with friends"
        subtitle="They can read your notes and who you went with."
        value={change.sharedWithFriends ?? entries.every((entry) => entry.sharedWithFriends)}
        onChange={(sharedWithFriends) => edit({ sharedWithFriends })}
      />
      {only && (
        <TextField
          label="Note"
          multiline
          maxLength={LIMITS.noteLength}
          hint={`${note.length} of ${LIMITS.noteLength}`}
          value={note}
          onChangeText={(text) => edit({ note: text })}
          containerStyle={styles.margins}
        />
      )}
      <Companions
        festivalId={festival.id}
        chosen={change.companions ?? commonCompanions}
        onChange={(companions) => edit({ companions })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ margins: { marginHorizontal: space.lg, marginTop: space.sm } });
