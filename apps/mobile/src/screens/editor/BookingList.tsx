import type { Artist, Festival } from "@festival/shared/contract/catalog";
import { formatDay } from "@festival/shared/time/format";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useRef, useState } from "react";
import type { Lineup } from "../../offline/downloads/lineup";
import { ListRow } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";
import { byName } from "../catalog/festival-text";
import { SearchPicker } from "../search/SearchPicker";
import { ArtistSheet } from "./ArtistSheet";
import { BookingSheet } from "./BookingSheet";
import { RecordList } from "./RecordList";

type Named = Pick<Artist, "id" | "name">;
type Step = Named | "choose" | "new artist" | undefined;

export function BookingList({ festival, lineup }: { festival: Festival; lineup: Lineup }) {
  const [step, setStep] = useState<Step>();
  // iOS shows one sheet at a time, so each opens when the one before it has gone.
  const next = useRef<Step>(undefined);
  function advance() {
    setStep(next.current);
    next.current = undefined;
  }
  function closeFor(following: Step) {
    next.current = following;
    setStep(undefined);
  }

  const rows = useMemo(
    () =>
      lineup.bookings
        .map((booking) => ({ booking, artist: lineup.artistById.get(booking.artistId)! }))
        .sort((a, b) => byName(a.artist, b.artist)),
    [lineup],
  );

  return (
    <>
      <RecordList
        rows={rows}
        renderRow={({ artist, booking }) => (
          <ListRow
            title={artist.name}
            detail={booking.day ? formatDay(booking.day) : undefined}
            onPress={() => setStep(artist)}
          />
        )}
        empty={{ title: "No artists", message: "Announce them here, before there are set times." }}
        addLabel="Add artist"
        onAdd={() => setStep("choose")}
      />
      <Sheet
        tall
        flush
        title="Add to the lineup"
        open={step === "choose"}
        onClose={() => closeFor(undefined)}
        onClosed={advance}
      >
        <SearchPicker
          autoFocus
          kind="artists"
          label="Search artists"
          only={({ isSample }) => isSample === festival.isSample}
          onPick={closeFor}
        />
        {!festival.isSample && (
          <ListRow icon={Plus} title="New artist" onPress={() => closeFor("new artist")} />
        )}
      </Sheet>
      {step === "new artist" && (
        <ArtistSheet
          onAdded={(artist) => {
            next.current = artist;
          }}
          onClosed={advance}
        />
      )}
      {typeof step === "object" && (
        <BookingSheet
          festival={festival}
          artist={step}
          booking={lineup.bookings.find(({ artistId }) => artistId === step.id)}
          onClosed={advance}
        />
      )}
    </>
  );
}
