import type { Festival } from "@festival/shared/contract/catalog";
import type { FestivalDetail } from "@festival/shared/contract/discover";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { formatDay } from "@festival/shared/time/format";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ComponentProps, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../api/use-now";
import { type useFestival, useFestivalFriends } from "../../offline/react/use-downloads";
import { useFollowedArtists } from "../../offline/react/use-plans";
import { ActionSheet } from "../../ui/ActionSheet";
import { Button } from "../../ui/Button";
import { Chip, ChipRow } from "../../ui/Chip";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { numberText } from "../catalog/festival-text";
import { PartHeading } from "../catalog/PartHeading";
import { ActRow } from "./ActRow";
import { FestivalLinks } from "./FestivalLinks";
import { FestivalSummary } from "./FestivalSummary";
import { FollowedActs } from "./FollowedActs";
import { FriendsThere } from "./FriendsThere";
import {
  actsOf,
  daysOf,
  isByAnyOf,
  itemsOfDay,
  type LineupItem,
  lineupSizeText,
  NO_DAY,
} from "./lineup-items";
import { NextEdition } from "./NextEdition";
import { NoLineup } from "./NoLineup";

/** A day can have a thousand sets, which would bury what follows the lineup. */
const ROWS_AT_FIRST = 12;

interface FestivalPageProps extends Pick<ComponentProps<typeof FlashList>, "onScroll"> {
  festival: Festival;
  copy: ReturnType<typeof useFestival>;
  detail: FestivalDetail | undefined;
}

export function FestivalPage({ festival, copy, detail, onScroll }: FestivalPageProps) {
  const { lineup } = copy;
  const { timezone, dayStartHour } = festival;
  const { tint } = useTheme();
  const nowMs = useNow();
  const storedFriends = useFestivalFriends(festival.id).all;
  const friends = copy.festival
    ? storedFriends
    : (detail?.friends ?? []).map((friend) => ({ ...friend, setIds: [] }));
  const followedIds = new Set(useFollowedArtists().map(({ id }) => id));
  const [chosenDay, setChosenDay] = useState(() => festivalDayOf(nowMs, festival));
  const [showsAll, setShowsAll] = useState(false);
  const [artistChoice, setArtistChoice] = useState<string[]>();

  const acts = useMemo(
    () => (lineup ? actsOf(lineup, { timezone, dayStartHour }) : []),
    [lineup, timezone, dayStartHour],
  );
  const days = useMemo(() => daysOf(acts), [acts]);
  const day = days.includes(chosenDay) ? chosenDay : (days[0] ?? NO_DAY);
  const items = useMemo(() => itemsOfDay(acts, lineup?.stages ?? [], day), [acts, lineup, day]);
  const isCut = !showsAll && items.length > ROWS_AT_FIRST + 2;
  const cutAt = ROWS_AT_FIRST - (items[ROWS_AT_FIRST - 1]?.kind === "stage" ? 1 : 0);

  const openArtist = (id: string) => router.push(`/artist/${id}`);
  const openArtists = (ids: string[]) =>
    ids.length > 1 ? setArtistChoice(ids) : openArtist(ids[0]!);

  const renderItem = ({ item }: { item: LineupItem }) =>
    item.kind === "stage" ? (
      <Text
        role="heading"
        {...{ "aria-level": 3 }}
        variant="label"
        tone="quiet"
        color={item.hue && tint(item.hue).text}
        style={styles.stage}
      >
        {item.name}
      </Text>
    ) : (
      <ActRow
        act={item}
        timezone={timezone}
        isFollowed={isByAnyOf(item, followedIds)}
        onOpenArtists={openArtists}
      />
    );

  return (
    <>
      <FlashList
        data={isCut ? items.slice(0, cutAt) : items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        onScroll={onScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <FestivalSummary festival={festival} nowMs={nowMs}>
              <FriendsThere festival={festival} friends={friends} nowMs={nowMs} />
              <NextEdition festival={festival} editions={detail?.editions ?? []} nowMs={nowMs} />
            </FestivalSummary>
            <FollowedActs
              festival={festival}
              acts={acts.filter((act) => isByAnyOf(act, followedIds))}
              nowMs={nowMs}
              onOpenArtists={openArtists}
            />
            <PartHeading title="Lineup" detail={lineup ? lineupSizeText(lineup) : undefined} />
            {days.some((each) => each !== NO_DAY) && (
              <ChipRow>
                {days.map((each) => (
                  <Chip
                    key={each}
                    label={each === NO_DAY ? "Day not announced" : formatDay(each)}
                    selected={each === day}
                    onPress={() => setChosenDay(each)}
                  />
                ))}
              </ChipRow>
            )}
          </>
        }
        ListEmptyComponent={<NoLineup festival={festival} copy={copy} nowMs={nowMs} />}
        ListFooterComponent={
          <>
            {isCut && (
              <Button
                variant="secondary"
                label={`Show all ${numberText(items.filter(({ kind }) => kind !== "stage").length)}${day === NO_DAY ? "" : ` on ${formatDay(day)}`}`}
                onPress={() => setShowsAll(true)}
                style={[styles.inset, styles.more]}
              />
            )}
            <FestivalLinks festival={festival} detail={detail} nowMs={nowMs} />
          </>
        }
      />
      <ActionSheet
        open={artistChoice !== undefined}
        onClose={() => setArtistChoice(undefined)}
        title="Open an artist"
        actions={(artistChoice ?? []).map((id) => ({
          label: lineup?.artistById.get(id)?.name ?? "Artist",
          onPress: () => openArtist(id),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg },
  more: { marginTop: space.sm },
  stage: { marginHorizontal: space.lg, marginTop: space.md },
});
