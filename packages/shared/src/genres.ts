import { foldName } from "./names/fold";

export interface Genre {
  id: string;
  label: string;
  /** The id of the family's own genre, which is its own family. */
  family: string;
  aliases: string[];
}

export interface GenreFamily {
  id: string;
  label: string;
  /** The family's other genres, without its own id. */
  members: string[];
}

type Entry = [id: string, label: string, aliases?: string];

/** One family a block, its own genre first. Aliases are separated by commas. */
const FAMILIES: [Entry, ...Entry[]][] = [
  [
    [
      "electronic",
      "Electronic",
      "electronica, electro, électronique, électroniques, elektronisch, elektronische, elektro, idm, intelligent dance music",
    ],
    ["techno", "Techno", "tekno, minimal techno"],
    ["house", "House", "deep house, tech house, electro house"],
    ["trance", "Trance"],
    ["psytrance", "Psytrance", "psychedelic trance, goa, goa trance"],
    ["edm", "EDM", "dance, electronic dance music, big room, eurodance, future bass, edm trap"],
    ["bass", "Bass", "breakbeat, breaks, uk bass"],
    ["drum-and-bass", "Drum & Bass", "dnb, d&b, jungle"],
    ["dubstep", "Dubstep", "riddim"],
    ["uk-garage", "UK Garage", "ukg, 2-step, bassline"],
    ["hardstyle", "Hardstyle", "hard dance, gabber, frenchcore, happy hardcore, hardcore techno"],
    ["ambient", "Ambient", "new age, drone"],
    ["downtempo", "Downtempo", "trip hop, chill-out"],
  ],
  [
    ["rock", "Rock", "rockmusik"],
    ["indie", "Indie", "indie rock, indie pop, indé, britpop"],
    [
      "alternative",
      "Alternative",
      "alternative rock, alt-rock, rock alternatif, rock alternativo, grunge",
    ],
    ["classic-rock", "Classic Rock", "soft rock, southern rock"],
    ["hard-rock", "Hard Rock"],
    ["psychedelic", "Psychedelic", "psychedelic rock, psych, psych rock, psychedelia, krautrock"],
    ["prog", "Prog", "progressive rock, prog rock, rock progressif, rock progresivo"],
    ["post-rock", "Post-Rock", "math rock"],
    ["shoegaze", "Shoegaze", "dream pop"],
    ["garage-rock", "Garage Rock", "surf rock"],
    ["rock-and-roll", "Rock & Roll", "rockabilly"],
    ["jam", "Jam Bands", "jam band"],
    ["goth", "Goth", "gothic, gothic rock, darkwave"],
    ["industrial", "Industrial", "ebm, industrial rock"],
  ],
  [
    ["metal", "Metal"],
    ["heavy-metal", "Heavy Metal", "nwobhm"],
    ["thrash-metal", "Thrash Metal", "thrash, speed metal"],
    ["death-metal", "Death Metal", "grindcore, melodeath"],
    ["black-metal", "Black Metal"],
    [
      "doom",
      "Doom & Stoner",
      "doom metal, stoner, stoner rock, stoner metal, sludge, sludge metal",
    ],
    ["power-metal", "Power Metal"],
    ["symphonic-metal", "Symphonic Metal", "métal symphonique"],
    ["folk-metal", "Folk Metal", "viking metal, pagan metal"],
    ["progressive-metal", "Progressive Metal", "prog metal, djent"],
    ["metalcore", "Metalcore", "deathcore, mathcore"],
    ["nu-metal", "Nu Metal", "rap metal"],
  ],
  [
    ["punk", "Punk", "punk rock"],
    ["pop-punk", "Pop Punk", "skate punk"],
    ["hardcore", "Hardcore", "hardcore punk, post-hardcore"],
    ["post-punk", "Post-Punk"],
    ["emo", "Emo", "screamo"],
  ],
  [
    ["pop", "Pop", "popmusik, variétés internationales"],
    ["synth-pop", "Synth-Pop", "electropop, new wave, synthwave"],
    ["hyperpop", "Hyperpop"],
    ["k-pop", "K-Pop"],
    ["j-pop", "J-Pop"],
    ["chanson", "Chanson", "chansons, variété française"],
    ["schlager", "Schlager"],
  ],
  [
    ["hip-hop", "Hip-Hop", "rap, deutschrap"],
    ["trap", "Trap"],
    ["grime", "Grime"],
    ["drill", "Drill"],
  ],
  [
    ["soul", "Soul", "neo soul, motown"],
    ["rnb", "R&B", "rhythm and blues, contemporary r&b"],
    ["funk", "Funk"],
    ["disco", "Disco", "nu-disco"],
    ["gospel", "Gospel"],
  ],
  [
    ["jazz", "Jazz", "bebop, musiques improvisées"],
    ["blues", "Blues"],
    ["swing", "Swing", "big band, dixieland"],
  ],
  [
    [
      "folk",
      "Folk",
      "folklore, volksmusik, musique traditionnelle, musiques traditionnelles, música tradicional",
    ],
    ["country", "Country", "honky-tonk"],
    ["americana", "Americana", "alt-country, alternative country"],
    ["bluegrass", "Bluegrass", "old-time"],
    ["singer-songwriter", "Singer-Songwriter", "liedermacher, cantautor"],
    ["celtic", "Celtic", "celtique, celta, keltisch"],
  ],
  [
    ["reggae", "Reggae"],
    ["dub", "Dub"],
    ["dancehall", "Dancehall", "ragga"],
    ["ska", "Ska", "rocksteady"],
    ["soca", "Soca", "calypso"],
  ],
  [
    ["latin", "Latin", "latino, latina, latine, latines, bolero, tango, bachata, merengue"],
    ["reggaeton", "Reggaeton", "reguetón, urbano, latin trap"],
    ["salsa", "Salsa", "son cubano, timba"],
    ["cumbia", "Cumbia"],
    ["brazilian", "Brazilian", "mpb, samba, bossa nova, forró, sertanejo"],
    ["regional-mexican", "Regional Mexican", "corridos, mariachi, norteño, ranchera"],
  ],
  [
    [
      "world",
      "World",
      "world music, global, musique du monde, musiques du monde, weltmusik, música del mundo, músicas del mundo, fado, raï, gnawa, klezmer",
    ],
    ["afrobeats", "Afrobeats", "afrobeat, afropop, highlife"],
    ["amapiano", "Amapiano", "kwaito, gqom"],
    ["flamenco", "Flamenco"],
    [
      "south-asian",
      "South Asian",
      "bollywood, bhangra, qawwali, indian classical, hindustani, carnatic",
    ],
  ],
  [
    [
      "classical",
      "Classical",
      "classique, classiques, klassik, klassische, clásica, chamber music, musique de chambre, kammermusik, musique savante",
    ],
    ["opera", "Opera", "oper, lyrique, operetta"],
    [
      "early-music",
      "Early Music",
      "baroque, barock, barroca, musique ancienne, alte musik, música antigua",
    ],
    [
      "contemporary-classical",
      "Contemporary Classical",
      "neoclassical, musique contemporaine, neue musik, música contemporánea",
    ],
  ],
  [
    [
      "experimental",
      "Experimental",
      "avant-garde, noise, expérimentale, expérimentales, experimentell",
    ],
  ],
];

/** Words that name a genre alone but only describe one in a phrase: "alternative metal", "baroque pop". */
const WHOLE_PHRASE_ONLY = new Set([
  "alternative",
  "baroque",
  "bass",
  "dance",
  "global",
  "gothic",
  "jam",
  "neoclassical",
  "world",
]);
const JOINING_WORDS = new Set(["and", "n"]);
const LIST_SEPARATORS = /[,;/|()\n]/;
const LONGEST_NAME_IN_WORDS = 4;

export const GENRES: readonly Genre[] = FAMILIES.flatMap((entries) =>
  entries.map(([id, label, aliases]) => ({
    id,
    label,
    family: entries[0][0],
    aliases: aliases?.split(", ") ?? [],
  })),
);

export const GENRE_FAMILIES: readonly GenreFamily[] = FAMILIES.map(([[id, label], ...members]) => ({
  id,
  label,
  members: members.map(([memberId]) => memberId),
}));

/** "Drum 'n' Bass", "drum & bass" and "drum-and-bass" all give the same words. */
function wordsOf(text: string): string[] {
  return foldName(text.replaceAll("&", " "))
    .split(" ")
    .filter((word) => word !== "" && !JOINING_WORDS.has(word));
}

const genresById = new Map(GENRES.map((genre) => [genre.id, genre]));
const membersByFamily = new Map(GENRE_FAMILIES.map(({ id, members }) => [id, members]));
const idsByName = new Map(
  GENRES.flatMap(({ id, label, aliases }) =>
    [id, label, ...aliases].map((name) => [wordsOf(name).join(""), id] as const),
  ),
);

export function isGenre(id: string): boolean {
  return genresById.has(id);
}

/** An unknown id, such as one from a newer server, is its own label. */
export function genreLabel(id: string): string {
  return genresById.get(id)?.label ?? id;
}

/** The id of a genre's family. An unknown id is its own family. */
export function genreFamily(id: string): string {
  return genresById.get(id)?.family ?? id;
}

/** Expands each family id to itself and its members, so that "electronic" finds techno. */
export function withFamilyMembers(ids: readonly string[]): string[] {
  return [...new Set(ids.flatMap((id) => [id, ...(membersByFamily.get(id) ?? [])]))];
}

/** The genre whose id, label or alias is the whole text, ignoring case, accents and punctuation. */
export function findGenre(text: string): string | undefined {
  return idsByName.get(wordsOf(text).join(""));
}

/** Every genre that free text names, in order. The longest name wins: "death metal" over "metal". */
export function genresFromText(text: string): string[] {
  return [...new Set(text.split(LIST_SEPARATORS).flatMap(genresInPhrase))];
}

function genresInPhrase(phrase: string): string[] {
  const words = wordsOf(phrase);
  const whole = idsByName.get(words.join("").replace(/music$/, ""));
  if (whole) return [whole];

  const ids: string[] = [];
  for (let start = 0; start < words.length; ) {
    const match = longestNameAt(words, start);
    if (match) ids.push(match.id);
    start += match?.length ?? 1;
  }
  return ids;
}

function longestNameAt(words: string[], start: number) {
  for (let length = Math.min(LONGEST_NAME_IN_WORDS, words.length - start); length > 0; length--) {
    const name = words.slice(start, start + length).join("");
    const id = idsByName.get(name);
    if (id && !WHOLE_PHRASE_ONLY.has(name)) return { id, length };
  }
  return undefined;
}
