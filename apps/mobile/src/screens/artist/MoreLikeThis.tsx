import type { Artist } from "@festival/shared/contract/catalog";
import { listFestivals, listKnownArtists } from "@festival/shared/contract/discover";
import { genreLabel } from "@festival/shared/genres";
import { useRead } from "../../api/use-read";
import { ArtistRow } from "../catalog/ArtistRow";
import { FestivalRow } from "../catalog/FestivalRow";
import { PartHeading } from "../catalog/PartHeading";

const MOST_ARTISTS = 5;
const MOST_FESTIVALS = 3;

/** Somewhere to go on to: artists of the same genres and, with no dates of their own, festivals. */
export function MoreLikeThis({ artist, hasDates }: { artist: Artist; hasDates: boolean }) {
  const { id, genres, isSample } = artist;
  const [genre] = genres;
  const known = useRead(
    listKnownArtists,
    { query: { genres, samples: isSample, limit: MOST_ARTISTS + 1 } },
    { enabled: genre !== undefined, keep: "never" },
  );
  const festivals =
    useRead(
      listFestivals,
      { query: { genres: genres.slice(0, 1), hideSamples: !isSample, limit: MOST_FESTIVALS } },
      { enabled: genre !== undefined && !hasDates, keep: "never" },
    ).data?.items ?? [];
  const others = (known.data?.items ?? [])
    .filter((other) => other.id !== id)
    .slice(0, MOST_ARTISTS);
  return (
    <>
      {others.length > 0 && <PartHeading title="In the same genres" />}
      {others.map((other) => (
        <ArtistRow key={other.id} artist={other} />
      ))}
      {genre && festivals.length > 0 && (
        <PartHeading title={`Next ${genreLabel(genre)} festivals`} />
      )}
      {festivals.map((festival) => (
        <FestivalRow key={festival.id} festival={festival} />
      ))}
    </>
  );
}
