import { getProfile } from "@festival/shared/contract/users";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Pencil from "lucide-react-native/icons/pencil";
import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRead } from "../../api/use-read";
import { useBadges } from "../../realtime/use-badges";
import { useAccount } from "../../session/use-account";
import { Button } from "../../ui/Button";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { Tag } from "../../ui/Tag";
import { countText, genresText } from "../catalog/festival-text";
import { useProfileLink } from "../people/use-profile-link";
import { AddPastFestival } from "./AddPastFestival";
import { EditProfileSheet } from "./EditProfileSheet";
import { History, Upcoming } from "./FestivalLists";
import { Identity } from "./Identity";
import { useMyFestivalLists } from "./use-my-festival-lists";

export function MyProfileScreen({ back }: { back?: boolean }) {
  const me = useAccount();
  const profile = useRead(getProfile, { params: { id: me.id } }).data;
  const { upcoming, history, remove } = useMyFestivalLists(profile);
  const { friendRequests } = useBadges();
  const link = useProfileLink();
  const [sheet, setSheet] = useState<"edit" | "past">();
  const close = () => setSheet(undefined);

  const settings = (
    <IconButton icon={Settings} label="Settings" onPress={() => router.push("/settings")} />
  );
  return (
    <Screen scroll header={<Header back={back} title="Profile" actions={settings} />}>
      <Identity
        person={me}
        festivalCount={history.length}
        friendCount={profile?.friendCount}
        note={genresText(me.genres, 4)}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={Pencil}
          label="Edit"
          aria-label="Edit profile"
          onPress={() => setSheet("edit")}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={Share}
          label="Share"
          aria-label="Share profile"
          onPress={link.share}
          style={styles.button}
        />
      </View>
      <RowGroup>
        <ListRow
          icon={Users}
          title="Friends"
          detail={
            friendRequests > 0 && (
              <Tag variant="solid" label={countText(friendRequests, "request")} />
            )
          }
          chevron
          onPress={() => router.push(friendRequests > 0 ? "/friends?tab=requests" : "/friends")}
        />
        <ListRow
          icon={Archive}
          title="Archive"
          chevron
          onPress={() => router.push(`/person/${me.id}/archive`)}
        />
        {me.isEditor && (
          <ListRow
            icon={PencilRuler}
            title="Catalog Editor"
            chevron
            onPress={() => router.push("/editor")}
          />
        )}
      </RowGroup>
      <Upcoming plans={upcoming} />
      <History
        personId={me.id}
        entries={history}
        empty="Festivals that you go to are kept here. Add the ones from before."
        action={
          <Button
            variant="text"
            label="Add past festival"
            style={styles.besideHeading}
            onPress={() => setSheet("past")}
          />
        }
        onRemove={remove}
      />
      {sheet === "edit" && <EditProfileSheet onClosed={close} />}
      <AddPastFestival open={sheet === "past"} onClose={close} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: space.sm },
  besideHeading: { maxWidth: "55%" },
  button: { flex: 1 },
});
