import { countryName } from "@festival/shared/countries";
import { LIMITS } from "@festival/shared/limits";
import MapPin from "lucide-react-native/icons/map-pin";
import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorState } from "../../../ui/ErrorState";
import { ListRow } from "../../../ui/ListRow";
import { space } from "../../../ui/metrics";
import { SearchField } from "../../../ui/SearchField";
import { Text } from "../../../ui/Text";
import type { City } from "./cities";
import { useCities } from "./use-cities";

const MOST_CITIES = 6;

/** Finds a city in the bundled list, so it needs no connection. */
export function CityPicker({ onPick }: { onPick(city: City): void }) {
  const { data: cities, error, refetch } = useCities();
  const [text, setText] = useState("");
  const typed = useDeferredValue(text.trim());
  const found = useMemo(() => cities?.citiesNamed(typed, MOST_CITIES) ?? [], [cities, typed]);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <View style={styles.picker}>
      <SearchField
        autoFocus
        label="City"
        value={text}
        maxLength={LIMITS.searchLength}
        onChangeText={setText}
        onSubmitEditing={() => found[0] && onPick(found[0])}
      />
      <View style={styles.rows}>
        {found.map((city) => (
          <ListRow
            key={`${city.name} ${city.lat} ${city.lng}`}
            icon={MapPin}
            title={city.name}
            subtitle={[city.state, countryName(city.country)].filter(Boolean).join(", ")}
            onPress={() => onPick(city)}
          />
        ))}
      </View>
      <Text variant="caption" tone="quiet">
        {cities && typed && found.length === 0
          ? "No city by that name. Try a larger one nearby, or its English name."
          : "Cities from GeoNames (CC BY 4.0)."}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
  rows: { marginHorizontal: -space.lg },
});
