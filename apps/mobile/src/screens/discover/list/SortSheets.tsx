import { FESTIVAL_SORTS } from "@festival/shared/contract/discover";
import House from "lucide-react-native/icons/house";
import { useState } from "react";
import { ActionSheet, type SheetAction } from "../../../ui/ActionSheet";
import { Sheet } from "../../../ui/Sheet";
import { Text } from "../../../ui/Text";
import type { DiscoverView } from "../filters/route-params";
import { CityPicker } from "../map/CityPicker";
import type { HomeCity } from "../use-home-city";
import { sortLabel } from "./SortButton";

interface SortSheetsProps {
  open: boolean;
  onClose(): void;
  view: DiscoverView;
  onChange(view: DiscoverView): void;
  home: HomeCity | null | undefined;
  onHome(home: HomeCity): void;
}

/** The choice of order, and the question of a home city that "Nearest" raises the first time. */
export function SortSheets({ open, onClose, view, onChange, home, onHome }: SortSheetsProps) {
  const [isChangingHome, setChangingHome] = useState(false);
  const lacksHome = view.sort === "nearest" && home === null;
  const subtitles = {
    soonest: undefined,
    nearest: home ? `From ${home.name}` : "From your home city",
    friends: undefined,
    match: "By the artists and genres you like",
  };
  const actions: SheetAction[] = FESTIVAL_SORTS.map((sort) => ({
    label: sortLabel(sort, view),
    subtitle: subtitles[sort],
    selected: sort === (view.sort ?? "soonest"),
    onPress: () => onChange({ ...view, sort }),
  }));
  if (home)
    actions.push({ label: "Change home city", icon: House, onPress: () => setChangingHome(true) });

  function giveUp() {
    setChangingHome(false);
    if (lacksHome) onChange({ ...view, sort: undefined });
  }
  return (
    <>
      <ActionSheet open={open} onClose={onClose} title="Sort by" actions={actions} />
      <Sheet tall open={lacksHome || isChangingHome} onClose={giveUp} title="Where is home?">
        <Text tone="quiet">Distances are measured from this city. It is saved on this device.</Text>
        <CityPicker
          onPick={({ name, lat, lng }) => {
            onHome({ name, lat, lng });
            setChangingHome(false);
          }}
        />
      </Sheet>
    </>
  );
}
