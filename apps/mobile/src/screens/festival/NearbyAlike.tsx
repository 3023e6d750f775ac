import type { Festival } from "@festival/shared/contract/catalog";
import { listFestivals } from "@festival/shared/contract/discover";
import { useRead } from "../../api/use-read";
import { FestivalRow } from "../catalog/FestivalRow";
import { PartHeading } from "../catalog/PartHeading";

const MOST_SHOWN = 5;

/** For a festival whose lineup is like no other: the nearest coming ones that share a genre. */
export function NearbyAlike({ festival }: { festival: Festival }) {
  const { genres, lat, lng, isSample, seriesId } = festival;
  const { data } = useRead(
    listFestivals,
    {
      query: {
        genres,
        sort: "nearest",
        homeLat: lat,
        homeLng: lng,
        hideSamples: !isSample,
        // Its own editions come first, and are left out.
        limit: MOST_SHOWN * 2,
      },
    },
    { enabled: genres.length > 0 },
  );
  const others = (data?.items ?? [])
    .filter((other) => other.seriesId !== seriesId && !other.cancelled)
    .slice(0, MOST_SHOWN);
  if (others.length === 0) return null;
  return (
    <>
      <PartHeading title="Nearest with similar music" />
      {others.map((other) => (
        <FestivalRow key={other.id} festival={other} />
      ))}
    </>
  );
}
