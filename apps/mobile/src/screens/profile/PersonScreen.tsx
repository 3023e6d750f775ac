import { getProfile, type Profile } from "@festival/shared/contract/users";
import { router, useLocalSearchParams } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";
import { isNotFound } from "../../api/errors";
import { useRead } from "../../api/use-read";
import { useAccount } from "../../session/use-account";
import { Banner } from "../../ui/Banner";
import { ErrorState } from "../../ui/ErrorState";
import { goBack } from "../../ui/go-back";
import { Header } from "../../ui/Header";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { SectionHeading } from "../../ui/SectionHeading";
import { SkeletonRows } from "../../ui/Skeleton";
import { FriendButton } from "../people/FriendButton";
import { PersonMenu } from "../people/PersonMenu";
import { PersonRow } from "../people/PersonRow";
import { firstName, mutualText } from "../people/people-text";
import { History, Upcoming } from "./FestivalLists";
import { Identity } from "./Identity";
import { MyProfileScreen } from "./MyProfileScreen";

/** Anyone's profile, by id or @handle. */
export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useAccount();
  const isMe = [me.id, `@${me.handle}`].includes(id.toLowerCase());
  const { data, error, refetch } = useRead(
    getProfile,
    { params: { id } },
    { enabled: !isMe, staleTime: 0 },
  );

  if (isMe || data?.relationship === "self") return <MyProfileScreen back />;
  // A stored profile must not outlast a block or a deleted account.
  if (data && !isNotFound(error)) return <OtherProfile profile={data} />;
  return (
    <Screen header={<Header back title="Profile" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={3} />}
    </Screen>
  );
}

function OtherProfile({ profile }: { profile: Profile }) {
  const { id, relationship, friendshipId, muted, mutualCount, upcoming, history } = profile;
  const standing = { person: profile, relationship, friendshipId };
  const menu = <PersonMenu {...standing} muted={muted} onBlocked={goBack} />;
  const isFriend = relationship === "friend";
  return (
    <Screen scroll header={<Header back title="Profile" actions={menu} />}>
      <Identity
        person={profile}
        festivalCount={profile.festivalCount}
        friendCount={profile.friendCount}
        note={isFriend ? `Your friend${muted ? ", muted" : ""}` : undefined}
      />
      {isFriend ? (
        <RowGroup>
          <ListRow
            icon={Archive}
            title="Archive"
            chevron
            onPress={() => router.push(`/person/${id}/archive`)}
          />
        </RowGroup>
      ) : (
        <>
          <FriendButton {...standing} wide />
          <Banner
            icon={Lock}
            message={`Only friends see ${firstName(profile)}'s festivals and schedules.`}
          />
        </>
      )}
      {upcoming && <Upcoming plans={upcoming} compareWith={id} />}
      {history && <History personId={id} entries={history} empty="No past festivals yet." />}
      {mutualCount > 0 && (
        <View>
          <SectionHeading title={mutualText(mutualCount)} />
          {profile.mutualFriends.map((person) => (
            <PersonRow key={person.id} person={person} style={styles.row} />
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
