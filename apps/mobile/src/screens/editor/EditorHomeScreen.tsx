import type { Artist } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import Flag from "lucide-react-native/icons/flag";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Header } from "../../ui/Header";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { SearchPicker } from "../search/SearchPicker";
import { ArtistSheet } from "./ArtistSheet";
import { FestivalSheet } from "./FestivalSheet";

const KINDS = [
  { value: "festivals", label: "Festivals" },
  { value: "artists", label: "Artists" },
] as const;

export function EditorHomeScreen() {
  const [kind, setKind] = useState<"festivals" | "artists">("festivals");
  const [editing, setEditing] = useState<Artist | "new artist" | "new festival">();
  const close = () => setEditing(undefined);

  const tasks = (
    <View style={styles.inset}>
      <RowGroup>
        <ListRow icon={Plus} title="New festival" onPress={() => setEditing("new festival")} />
        <ListRow icon={Plus} title="New artist" onPress={() => setEditing("new artist")} />
        <ListRow
          icon={FileUp}
          title="Import a file"
          chevron
          onPress={() => router.push(`/editor/import?kind=${kind}`)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Lightbulb}
          title="Suggested festivals"
          chevron
          onPress={() => router.push("/editor/suggestions")}
        />
        <ListRow
          icon={Flag}
          title="Reports"
          chevron
          onPress={() => router.push("/editor/reports")}
        />
      </RowGroup>
    </View>
  );

  return (
    <Screen scroll header={<Header back title="Catalog Editor" />} contentStyle={styles.content}>
      <Segmented
        role="tab"
        label="What to edit"
        options={KINDS}
        value={kind}
        onChange={setKind}
        style={styles.kinds}
      />
      {kind === "festivals" ? (
        <SearchPicker
          key={kind}
          kind="festivals"
          label="Find a festival to edit"
          onPick={({ id }) => router.push(`/editor/festival/${id}`)}
        >
          {tasks}
        </SearchPicker>
      ) : (
        <SearchPicker key={kind} kind="artists" label="Find an artist to edit" onPick={setEditing}>
          {tasks}
        </SearchPicker>
      )}
      {editing === "new festival" && <FestivalSheet onClosed={close} />}
      {editing === "new artist" && <ArtistSheet onClosed={close} />}
      {typeof editing === "object" && <ArtistSheet artist={editing} onClosed={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, gap: space.md },
  kinds: { marginHorizontal: space.lg },
  inset: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
});
