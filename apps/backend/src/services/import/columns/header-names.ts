import type { ImportField, ImportKind } from "@festival/shared/contract/imports";
import { foldName } from "@festival/shared/names/fold";

/** "Start Time", "start_time" and "startTime" are one header. So is "Start time (CET)". */
export const headerKey = (header: string): string =>
  foldName(header.slice(0, 100).replace(/\(.*\)/, "")).replaceAll(" ", "");

const GENRES = "genres, genre, genre label, genre labels, styles, style, music genre, tags";
const ALIASES = "aliases, alias, also known as, aka, other names, alt names, item alt label";
const MBID = "mbid, musicbrainz id, musicbrainz, artist mbid";
const CANCELLED = "cancelled, canceled, is cancelled";

/** The usual headers for each field. Where a file has several, the earliest here is taken. */
const NAMES: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  festivals: {
    id: "id, source id, festival id, qid, wikidata, wikidata id, item, slug, uid",
    name: "name, festival name, festival label, item label, festival, event name, event, title, nom, nombre, naam",
    start:
      "start, start date, starts, starts on, date start, first day, begin, begins, from, date from, dates, date, when, start time, datum, beginn, date de début, début",
    end: "end, end date, ends, ends on, date end, last day, to, date to, until, end time, ende, date de fin, fin",
    year: "year, jahr, année",
    month: "month, usual month, monat, mois",
    city: "city, town, city label, locality, municipality, location city, location, location label, ort, stadt, ville, commune, ciudad, plaats",
    country:
      "country, country code, country label, country name, location country, land, pays, país",
    venue: "venue, venue name, venue label, site, grounds, place, lieu",
    lat: "lat, latitude, location lat, location latitude, geo lat, coordinates lat, coordinates latitude",
    lng: "lng, lon, long, longitude, location lng, location lon, location longitude, geo lng, coordinates lng, coordinates lon, coordinates longitude",
    coordinates:
      "coordinates, coords, coord, coordinate location, lat lng, lat long, lat lon, geo, gps",
    timezone: "timezone, tz, zone",
    genres: GENRES,
    aliases: ALIASES,
    website: "website, official website, homepage, url, web, link, site web",
    lineup: "lineup, artists, acts, performers, headliners",
    cancelled: CANCELLED,
  },
  artists: {
    name: "name, artist, artist name, artist label, item label, band, act, performer, artiste, künstler",
    genres: GENRES,
    mbid: MBID,
    aliases: ALIASES,
  },
  timetable: {
    artist:
      "artist, billing, artist name, act, act name, band, performer, artists, dj, name, title, subject, summary, event, who, artiste, artista, artiest, künstler",
    stage:
      "stage, stage name, location, venue, room, tent, floor, area, where, bühne, scène, podium, escenario, palco",
    day: "date, start date, day, festival day, night, weekday, datum, tag, jour, fecha, día, dag",
    start:
      "timestamp start, start timestamp, starts at, start at, start datetime, start, start time, time start, set start, starts, begin, begins, from, on, beginn, von, début, inicio",
    end: "timestamp end, end timestamp, ends at, end at, end datetime, end, end time, time end, set end, ends, finish, finishes, to, until, off, ende, bis, fin, einde",
    time: "time, times, set time, set times, time slot, slot, when, hours, zeit, uhrzeit, heure, horaire, hora, tijd",
    endDay: "end day, end date",
    mbid: MBID,
    cancelled: CANCELLED,
  },
};

export const HEADER_KEYS = Object.fromEntries(
  Object.entries(NAMES).map(([kind, names]) => [
    kind,
    Object.entries(names).map(([field, list]) => [field, list.split(", ").map(headerKey)]),
  ]),
) as Record<ImportKind, [field: string, keys: string[]][]>;
