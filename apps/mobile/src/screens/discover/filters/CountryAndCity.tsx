import { listFestivalCities } from "@festival/shared/contract/discover";
import { COUNTRY_CODES, countryName, findCountry } from "@festival/shared/countries";
import { LIMITS } from "@festival/shared/limits";
import { createNameFinder } from "@festival/shared/names/finder";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useRead } from "../../../api/use-read";
import { Chip, ChipRow } from "../../../ui/Chip";
import { SearchField } from "../../../ui/SearchField";
import { Text } from "../../../ui/Text";
import { countIn, Option } from "./FilterParts";
import type { DiscoverView } from "./route-params";
import { type FilterPartProps, filterOf, toggled, withGroup } from "./view-edits";

const SUGGESTIONS = 5;

const findCountries = createNameFinder(COUNTRY_CODES, (code) => ({ name: countryName(code) }));

/** Suggests the countries with most festivals, then their cities, or whatever is being typed. */
export function CountryAndCity({ view, counts, onChange }: FilterPartProps) {
  const [text, setText] = useState("");
  const typed = text.trim();
  const chosen = view.country ?? [];
  const wantsCities = typed !== "" || chosen.length > 0;
  const cities = useRead(
    listFestivalCities,
    {
      query: {
        ...filterOf(withGroup(view, "location", typed ? {} : { country: chosen })),
        q: typed,
        limit: SUGGESTIONS,
      },
    },
    { enabled: wantsCities, keep: "never", keepPrevious: true },
  );
  const cityOptions = (wantsCities && cities.data?.items) || [];

  const countOf = (code: string) => counts?.countries[code] ?? 0;
  const named = [findCountry(typed) ?? [], findCountries(typed)].flat();
  const suggested = (typed ? [...new Set(named)] : Object.keys(counts?.countries ?? {}))
    .sort((a, b) => countOf(b) - countOf(a))
    .slice(0, SUGGESTIONS);
  const countries = typed ? suggested : [...new Set([...suggested, ...chosen])];

  function choose(location: DiscoverView) {
    setText("");
    Keyboard.dismiss();
    onChange(withGroup(view, "location", location));
  }

  return (
    <>
      <SearchField
        label="Country or city"
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.searchLength}
      />
      <ChipRow wrap>
        {countries.map((code) => (
          <Option
            key={code}
            label={countryName(code)}
            count={countIn(counts?.countries, code)}
            selected={chosen.includes(code)}
            onPress={() => choose({ country: toggled(chosen, code) })}
          />
        ))}
        {view.city && !cityOptions.some(({ city }) => city === view.city) ? (
          <Chip
            selected
            icon={MapPin}
            label={view.city}
            onPress={() => choose({ country: chosen })}
          />
        ) : null}
        {cityOptions.map(({ city, country, count }) => {
          const isChosen = city === view.city && chosen.includes(country);
          return (
            <Option
              key={`${country} ${city}`}
              icon={MapPin}
              label={typed || chosen.length > 1 ? `${city}, ${countryName(country)}` : city}
              count={count}
              selected={isChosen}
              onPress={() => choose(isChosen ? { country: chosen } : { country: [country], city })}
            />
          );
        })}
      </ChipRow>
      {typed && countries.length + cityOptions.length === 0 && !cities.isFetching ? (
        <Text variant="caption" tone="quiet">
          {cities.error
            ? "Cities need a connection."
            : "No matching festivals there. Try “Near a point” to look around it."}
        </Text>
      ) : null}
    </>
  );
}
