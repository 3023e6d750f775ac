import { router, useLocalSearchParams } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useFestival, useFestivalFriends } from "../../offline/react/use-downloads";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { Screen } from "../../ui/Screen";
import { FriendPicksAge } from "../timeline/FriendPicksAge";
import { GridSkeleton } from "../timeline/GridSkeleton";
import { Comparison } from "./Comparison";

export function CompareScreen() {
  const params = useLocalSearchParams<{ id: string; with?: string; day?: string }>();
  const { festival, lineup, error, retry } = useFestival(params.id);
  const friends = useFestivalFriends(params.id).all;
  const linkedIds = params.with?.split(",") ?? [];
  const planners = friends.filter(
    ({ person, setIds }) => setIds.length > 0 || linkedIds.includes(person.id),
  );

  function content() {
    if (!festival || !lineup) {
      return error ? <ErrorState error={error} onRetry={retry} /> : <GridSkeleton />;
    }
    return (
      <>
        {planners.length > 0 ? (
          <Comparison
            {...{ festival, lineup, linkedIds }}
            friends={planners}
            linkedDay={params.day}
          />
        ) : (
          <EmptyState
            icon={Users}
            title="Nobody to compare with yet"
            message={`When a friend picks sets at ${festival.name}, their schedule appears beside yours.`}
            action={{ label: "Find friends", onPress: () => router.push("/friends") }}
          />
        )}
        <FriendPicksAge festivalId={festival.id} onRefresh={retry} />
      </>
    );
  }

  return (
    <Screen header={<Header back title="Compare" subtitle={festival?.name} />}>{content()}</Screen>
  );
}
