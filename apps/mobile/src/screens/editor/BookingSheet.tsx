import type { Artist, Booking, Festival } from "@festival/shared/contract/catalog";
import { bookingForm, deleteBooking, putBooking } from "@festival/shared/contract/editor";
import { FormField } from "../../ui/FormField";
import { dayOptions } from "./day-options";
import { EditSheet } from "./EditSheet";
import { ChoiceField, DATE_INPUT } from "./fields";
import { useCatalogWrites } from "./use-catalog-writes";

interface BookingSheetProps {
  festival: Festival;
  artist: Pick<Artist, "id" | "name">;
  booking: Booking | undefined;
  onClosed(): void;
}

export function BookingSheet({ festival, artist, booking, onClosed }: BookingSheetProps) {
  const { api, shown, latest } = useCatalogWrites(festival.id);
  const params = { id: festival.id, artistId: artist.id };
  return (
    <EditSheet
      title={`${artist.name} at ${festival.name}`}
      schema={bookingForm}
      stored={booking}
      valuesOf={(stored) => ({ day: stored?.day ?? "" })}
      reload={async () => (await latest()).bookings.find((each) => each.artistId === artist.id)}
      save={(values, basedOn) =>
        shown(api.call(putBooking, { params, body: { values, basedOn: basedOn ?? null } }))
      }
      removal={
        booking && {
          label: "Take off the lineup",
          question: `Take ${artist.name} off the lineup?`,
          remove: () => shown(api.call(deleteBooking, { params })),
        }
      }
      onClosed={onClosed}
    >
      {({ control }) => (
        <>
          <FormField control={control} {...DATE_INPUT} name="day" label="Day (optional)" />
          <ChoiceField
            control={control}
            name="day"
            options={[{ value: "", label: "Not announced" }, ...dayOptions(festival)]}
          />
        </>
      )}
    </EditSheet>
  );
}
