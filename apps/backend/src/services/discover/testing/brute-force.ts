// Discover's rules done the slow and obvious way, over festivals that know their ties to the viewer.
import { FILTER_GROUPS } from "@festival/shared/contract/discover";
import { genreFamily, withFamilyMembers } from "@festival/shared/genres";
import { distanceKm } from "@festival/shared/geo";
import { hasEnded } from "@festival/shared/rules/festival-time";

const overlaps = (festival, from, to) =>
  festival.startDate !== null && festival.startDate <= to && festival.endDate >= from;
const touches = (festival, month) => overlaps(festival, `${month}-01`, `${month}-31`);
const hasGenre = (festival, genres) =>
  withFamilyMembers(genres).some((genre) => festival.genres.includes(genre));

export function bruteForce({ festivals, nowMs, myGenres, months }) {
  const scoreOf = (festival) =>
    3 * festival.followed +
    2 * festival.seen +
    myGenres.filter((genre) => hasGenre(festival, [genre])).length;

  const matching = (filter) =>
    festivals.filter(
      (festival) =>
        (filter.when === "all" || hasEnded(festival, nowMs) === (filter.when === "past")) &&
        (!filter.genres || hasGenre(festival, filter.genres)) &&
        (!filter.country || filter.country.includes(festival.country)) &&
        (!filter.city || filter.city === festival.city) &&
        (!filter.radiusKm || distanceKm(filter, festival) <= filter.radiusKm) &&
        (!(filter.from || filter.to) || overlaps(festival, filter.from ?? "0", filter.to ?? "9")) &&
        (!filter.months || filter.months.some((month) => touches(festival, month))) &&
        (!filter.usualMonths ||
          (!festival.startDate && filter.usualMonths.includes(String(festival.usualMonth)))) &&
        (!filter.state || filter.state.includes(festival.state)) &&
        (!filter.friendsGoing || festival.friends > 0) &&
        (!filter.followedArtists || festival.followed > 0) &&
        (!filter.hideSamples || !festival.isSample),
    );

  function sorted(query) {
    const rankOf = {
      soonest: () => 0,
      nearest: (festival) => distanceKm({ lat: query.homeLat, lng: query.homeLng }, festival),
      friends: (festival) => -festival.friends,
      match: (festival) => -scoreOf(festival),
    }[query.sort];
    const thisMonth = new Date(nowMs).getUTCMonth() + 1;
    const monthsAhead = ({ usualMonth }) => (usualMonth ? (usualMonth + 12 - thisMonth) % 12 : 12);
    const byDate = (a, b) => {
      if (a.startDate && b.startDate) {
        return a.startDate.localeCompare(b.startDate) * (query.when === "past" ? -1 : 1);
      }
      return a.startDate ? -1 : b.startDate ? 1 : monthsAhead(a) - monthsAhead(b);
    };
    return matching(query).sort(
      (a, b) => rankOf(a) - rankOf(b) || byDate(a, b) || b.popularity - a.popularity || a.id - b.id,
    );
  }

  function counts(filter) {
    const less = (group) => ({
      ...filter,
      ...Object.fromEntries(FILTER_GROUPS[group].map((field) => [field, undefined])),
    });
    const tally = (group, field, values) =>
      Object.fromEntries(
        [...new Set(values)]
          .map((value) => [value, matching({ ...less(group), [field]: [value] }).length])
          .filter(([, count]) => count > 0),
      );
    const genres = festivals.flatMap((festival) => festival.genres);
    const all = (field) => festivals.map((festival) => String(festival[field]));
    const activeGroups = Object.keys(FILTER_GROUPS).filter(
      (group) => group !== "when" && FILTER_GROUPS[group].some((field) => filter[field]),
    );
    return {
      genres: tally("genres", "genres", [...genres, ...genres.map(genreFamily)]),
      countries: tally("location", "country", all("country")),
      months: tally("dates", "months", months),
      usualMonths: tally("dates", "usualMonths", all("usualMonth").filter(Number)),
      states: tally("state", "state", all("state")),
      friendsGoing: matching({ ...filter, friendsGoing: true }).length,
      followedArtists: matching({ ...filter, followedArtists: true }).length,
      samples: matching(less("hideSamples")).filter(({ isSample }) => isSample).length,
      upcoming: matching({ ...filter, when: "upcoming" }).length,
      past: matching({ ...filter, when: "past" }).length,
      without: Object.fromEntries(
        activeGroups.map((group) => [group, matching(less(group)).length]),
      ),
    };
  }

  return { sorted, counts, scoreOf };
}
