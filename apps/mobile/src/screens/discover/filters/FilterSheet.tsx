import { listFestivals } from "@festival/shared/contract/discover";
import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useRead } from "../../../api/use-read";
import { Button } from "../../../ui/Button";
import { Sheet } from "../../../ui/Sheet";
import { Text } from "../../../ui/Text";
import { countText, numberText } from "../../catalog/festival-text";
import type { HomeCity } from "../use-home-city";
import { waysOut } from "./active-filters";
import { DateFilter } from "./DateFilter";
import { GenreFilter } from "./GenreFilter";
import { LocationFilter } from "./LocationFilter";
import type { DiscoverView } from "./route-params";
import { ShowOnlyFilter } from "./ShowOnlyFilter";
import { filterOf, hasFilters, withoutFilters } from "./view-edits";

interface FilterSheetProps {
  open: boolean;
  view: DiscoverView;
  home: HomeCity | null | undefined;
  nowMs: number;
  onChange(view: DiscoverView): void;
  onClose(): void;
}

/** Changes are tried out with live counts, and apply however the sheet is closed. */
export function FilterSheet({ open, view, home, nowMs, onChange, onClose }: FilterSheetProps) {
  const [changed, setChanged] = useState<DiscoverView>();
  const [timesCleared, setTimesCleared] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const draft = changed ?? view;
  const { data, error } = useRead(
    listFestivals,
    { query: { ...filterOf(draft), limit: 1, counts: true } },
    { enabled: open, keep: "never", keepPrevious: true },
  );
  const part = { view: draft, counts: data?.counts, onChange: setChanged };
  const wayOut = data?.total === 0 && data.counts && waysOut(draft, data.counts, nowMs)[0];

  function apply() {
    onChange(draft);
    setChanged(undefined);
    onClose();
  }
  function clear() {
    setChanged(withoutFilters(draft));
    setTimesCleared(timesCleared + 1);
  }

  return (
    <Sheet
      tall
      scrollRef={scroller}
      open={open}
      onClose={apply}
      title="Filters"
      action={hasFilters(draft) && <Button variant="text" label="Clear" onPress={clear} />}
      footer={
        <>
          {error && !data && (
            <Text variant="caption" tone="quiet" centered>
              Counts need a connection.
            </Text>
          )}
          {wayOut && (
            <Button
              variant="secondary"
              label={`${wayOut.label}: ${numberText(wayOut.total)}`}
              onPress={() => setChanged(wayOut.view)}
            />
          )}
          <Button
            label={data ? `Show ${countText(data.total, "festival")}` : "Show festivals"}
            onPress={apply}
          />
        </>
      }
    >
      <LocationFilter key={timesCleared} {...part} home={home} />
      <GenreFilter {...part} />
      <DateFilter {...part} nowMs={nowMs} onReveal={(y) => scroller.current?.scrollTo({ y })} />
      <ShowOnlyFilter {...part} />
    </Sheet>
  );
}
