import type { Festival } from "@festival/shared/contract/catalog";
import { createFestival, editFestival, festivalForm } from "@festival/shared/contract/editor";
import { countryName } from "@festival/shared/countries";
import { seriesNameOf } from "@festival/shared/names/series-name";
import { DEFAULT_DAY_START_HOUR } from "@festival/shared/rules/festival-time";
import { router } from "expo-router";
import { useRef } from "react";
import { View } from "react-native";
import { FormField } from "../../ui/FormField";
import { EditSheet } from "./EditSheet";
import { CODE_INPUT, DATE_INPUT, GenresField, pair, SwitchField } from "./fields";
import { useCatalogWrites } from "./use-catalog-writes";

const valuesOf = (festival: Partial<Festival> = {}) => ({
  name: festival.name ?? "",
  startDate: festival.startDate ?? "",
  endDate: festival.endDate ?? "",
  datesConfirmed: festival.datesConfirmed ?? true,
  usualMonth: String(festival.usualMonth ?? ""),
  venueName: festival.venueName ?? "",
  city: festival.city ?? "",
  country: festival.country ? countryName(festival.country) : "",
  lat: String(festival.lat ?? ""),
  lng: String(festival.lng ?? ""),
  timezone: festival.timezone ?? "",
  dayStartHour: String(festival.dayStartHour ?? DEFAULT_DAY_START_HOUR),
  genres: festival.genres ?? [],
  aliases: festival.aliases?.join("; ") ?? "",
  website: festival.website ?? "",
  cancelled: festival.cancelled ?? false,
});

const nextEditionOf = (festival: Festival): Partial<Festival> => ({
  ...festival,
  name: seriesNameOf(festival.name),
  startDate: null,
  endDate: null,
  cancelled: false,
});

interface FestivalSheetProps {
  festival?: Festival;
  /** For a new festival: the edition that it follows. */
  follows?: Festival;
  onClosed(): void;
}

export function FestivalSheet({ festival, follows, onClosed }: FestivalSheetProps) {
  const { api, shown, latest } = useCatalogWrites(festival?.id);
  const addedId = useRef<string>(undefined);
  return (
    <EditSheet
      tall
      title={festival ? "Edit festival" : follows ? "New edition" : "New festival"}
      schema={festivalForm}
      stored={festival}
      valuesOf={(stored) => valuesOf(stored ?? (follows && nextEditionOf(follows)))}
      reload={async () => (await latest()).festival}
      save={async (values, basedOn) => {
        if (basedOn) {
          return shown(api.call(editFestival, { params: basedOn, body: { values, basedOn } }));
        }
        const body = { values, seriesId: follows?.seriesId };
        addedId.current = (await api.call(createFestival, { body })).id;
      }}
      onClosed={() => {
        onClosed();
        if (addedId.current) router.push(`/editor/festival/${addedId.current}`);
      }}
    >
      {({ control }) => {
        const half = { control, containerStyle: pair.half };
        return (
          <>
            <FormField control={control} name="name" label="Name" />
            <View style={pair.row}>
              <FormField {...half} {...DATE_INPUT} name="startDate" label="First day" />
              <FormField {...half} {...DATE_INPUT} name="endDate" label="Last day" />
            </View>
            <SwitchField control={control} name="datesConfirmed" title="Dates are confirmed" />
            <FormField control={control} name="venueName" label="Venue (optional)" />
            <View style={pair.row}>
              <FormField {...half} name="city" label="City" />
              <FormField {...half} name="country" label="Country" />
            </View>
            <View style={pair.row}>
              <FormField
                {...half}
                {...CODE_INPUT}
                name="lat"
                label="Latitude"
                hint="Blank: the city's"
              />
              <FormField {...half} {...CODE_INPUT} name="lng" label="Longitude" />
            </View>
            <FormField
              control={control}
              name="timezone"
              label="Time zone"
              autoCapitalize="none"
              autoCorrect={false}
              hint="Blank: the place's own. A change shifts the clock times of sets already entered."
            />
            <View style={pair.row}>
              <FormField
                {...half}
                name="dayStartHour"
                label="Day starts at"
                keyboardType="number-pad"
                hint="An hour, 0 to 23"
              />
              <FormField
                {...half}
                name="usualMonth"
                label="Usual month"
                keyboardType="number-pad"
                hint="1 to 12, shown until there are dates"
              />
            </View>
            <GenresField control={control} name="genres" />
            <FormField
              control={control}
              name="aliases"
              label="Other names"
              hint="Separate with ;"
            />
            <FormField
              control={control}
              name="website"
              label="Website"
              keyboardType="url"
              autoCapitalize="none"
            />
            <SwitchField
              control={control}
              name="cancelled"
              title="Cancelled"
              subtitle="Everyone's alerts for it stop"
            />
          </>
        );
      }}
    </EditSheet>
  );
}
