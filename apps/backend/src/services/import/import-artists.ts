import { genresFromText } from "@festival/shared/genres";
import { type ArtistRow, loadArtistIndex } from "../catalog/artist-identity";
import { addArtists, draftArtist, updateArtists } from "../catalog/artists";
import { comparePatch } from "../catalog/corrections";
import { memoize } from "../collections";
import { listIn, mbidIn, requiredText, union, withAliases } from "./cells";
import { mapRows } from "./columns/map-rows";
import { type Position, quote } from "./findings";
import { popularityAt } from "./popularity";
import type { Importer } from "./request";

export const importArtists: Importer = async ({ request, tables, findings }) => {
  const rows = tables.flatMap((table) => mapRows(table, { ...request, kind: "artists" }, findings));
  const genresIn = memoize(genresFromText);
  const fileArtists = await findings.readEach(
    rows,
    ({ values }) => values.name,
    ({ line, sheet, values }) => {
      const name = requiredText(values.name, "name");
      const mbid = mbidIn(values.mbid);
      if (values.mbid && !mbid) {
        findings.warn(
          { line, sheet },
          `${quote(name)} has ${quote(values.mbid)}, which is not a MusicBrainz id and is left out`,
        );
      }
      const genres = union([], listIn(values.genres).flatMap(genresIn));
      return { line, sheet, name, mbid, genres, aliases: listIn(values.aliases) };
    },
  );

  return async (change) => {
    const index = await loadArtistIndex(change.work.db, fileArtists, false);
    const met = new Map<ArtistRow, { position: Position; before: ArtistRow }>();
    for (const [at, given] of fileArtists.entries()) {
      const artist = index.find(given) ?? draftArtist({ name: given.name }, change.work.now);
      const first = met.get(artist);
      if (first) findings.skipRepeat(given, given.name, first.position);
      else met.set(artist, { position: given, before: { ...artist } });
      artist.mbid ??= given.mbid ?? null;
      artist.genres = union(artist.genres, given.genres);
      artist.aliases = withAliases(
        artist.name,
        artist.aliases,
        given.name === artist.name ? given.aliases : [given.name, ...given.aliases],
      );
      if (request.rankByOrder && !first) artist.popularity = popularityAt(at, fileArtists.length);
      index.add(artist);
    }

    const added = [...met.keys()].filter(({ id }) => !id);
    for (const { name } of added) findings.changes.push({ action: "added", name, detail: "" });
    const patches = [...met].flatMap(
      ([{ id, name, mbid, genres, aliases, popularity }, { before }]) => {
        if (!id) return [];
        const patch = { id, mbid, genres, aliases, popularity };
        const { changed } = comparePatch(before, patch, "import");
        if (changed.length === 0) findings.unchanged++;
        else findings.changes.push({ action: "changed", name, detail: changed.join(", ") });
        return changed.length > 0 ? patch : [];
      },
    );
    return async () => {
      await updateArtists(change, patches);
      await addArtists(change, added);
    };
  };
};
