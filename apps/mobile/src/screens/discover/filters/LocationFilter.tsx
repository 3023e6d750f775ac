import { useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../../ui/metrics";
import { Segmented } from "../../../ui/Segmented";
import type { HomeCity } from "../use-home-city";
import { CountryAndCity } from "./CountryAndCity";
import { FilterSection } from "./FilterParts";
import { NearPoint } from "./NearPoint";
import { circleAround, type FilterPartProps, withGroup } from "./view-edits";

const WAYS = [
  { value: "names", label: "Country and city" },
  { value: "circle", label: "Near a point" },
] as const;

export function LocationFilter({
  home,
  ...part
}: FilterPartProps & { home: HomeCity | null | undefined }) {
  const { view, onChange } = part;
  const [isChoosingPoint, setChoosingPoint] = useState(false);
  const way = view.radiusKm || isChoosingPoint ? "circle" : "names";
  return (
    <FilterSection title="Location">
      <Segmented
        role="tab"
        label="How to choose a location"
        options={WAYS}
        value={way}
        style={styles.ways}
        onChange={(chosen) => {
          if (chosen === way) return;
          setChoosingPoint(chosen === "circle");
          onChange(
            withGroup(view, "location", chosen === "circle" && home ? circleAround(home) : {}),
          );
        }}
      />
      {way === "names" ? <CountryAndCity {...part} /> : <NearPoint {...part} />}
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  ways: { marginBottom: space.sm },
});
