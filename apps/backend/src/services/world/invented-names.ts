import type { Random } from "./random";

const words = (text: string): string[] => text.trim().split(/\s+/);

const GIVEN_NAMES = words(`
  Ada Aiko Alba Amara Amir Ana Anders Anouk Arlo Asha Astrid Aya Bea Benji Bo Bruno Caio Cal Carmen
  Chidi Cleo Dara Davi Dee Diego Edda Eero Eli Elif Émile Emeka Esme Ezra Farah Felix Femi Finn Freya
  Gabi Gil Greta Hana Hugo Ida Idris Ilse Imani Inès Isa Ivo Jade Jamie Jana Jarl Jasper Javi Jo Joël
  Juno Kai Kasia Kenji Kira Kofi Lars Leila Léo Lina Lotte Luca Łucja Mae Malik Mara Mateo Mei Mika
  Milo Mina Nadia Nell Nico Nils Noor Oda Olek Omar Orla Otto Paloma Pia Priya Quinn Rafa Ravi Remy
  Rin Rosa Ruben Saga Sam Sana Selin Søren Sunny Tam Teo Thandi Tove Uma Vera Wren Xan Yara Yusuf Zoë`);

const SURNAMES = words(`
  Abara Almeida Arden Bakker Barros Beaumont Bergström Blanco Calloway Castell Dahl Delacroix Demir
  Duarte Ekwueme Esposito Falk Farrow Fontaine Galván Haddad Hale Halvorsen Ibarra Ishida Jansen Joshi
  Kaplan Keane Kowal Laine Larkin Lindqvist Maddox Marchetti Mbeki Mercer Mint Moreau Nakano Navarro
  Novák Nyström Okoro Ortega Østby Pereira Quill Rahim Reyes Rinaldi Rook Sato Serrano Sloane Sousa
  Tanaka Thorne Toivonen Ueda Valente Varga Vey Voss Wilder Winslow Yilmaz Zamora Zielinski`);

const ADJECTIVES = words(`
  Amber Ancient Arctic Ashen Bitter Blue Brass Bright Broken Burning Cobalt Copper Coral Crimson
  Crooked Dark Deep Distant Drifting Dusty Early Electric Empty Faded Feral Floating Frozen Gentle
  Gilded Glass Golden Green Hidden High Hollow Humble Idle Indigo Iron Ivory Jade Late Liquid Little
  Lonely Long Loose Lost Low Lucky Lunar Magnetic Marble Midnight Neon Northern Open Pale Paper Polar
  Quiet Restless Rolling Rusty Sacred Salt Scarlet Secret Silent Silver Slow Soft Solar Southern Static
  Stone Strange Sudden Tender Tidal Twin Velvet Violet Wandering Warm Wild Wooden Young`);

const NOUNS = words(`
  Anchor Antler Arcade Arrow Atlas Badger Balloon Beacon Bell Bison Bloom Bramble Cabin Canyon Cedar
  Chapel Cinder Circuit Cloud Comet Compass Crane Current Dial Dune Echo Ember Engine Falcon Fern Ferry
  Fever Flare Garden Ghost Glacier Harbour Heron Horizon Island Jackal Jackdaw Kestrel Kite Ladder
  Lagoon Lantern Lark Ledger Lemon Magnet Magpie Meadow Meteor Mirror Monsoon Moth Motel Needle Oak
  Orbit Orchard Otter Owl Palace Parade Pilot Pine Prism Quarry Raven Reef Ribbon River Rocket Satellite
  Signal Sparrow Spire Summit Swan Temple Thistle Thunder Tide Tiger Tower Valley Vessel Wave Willow`);

const ONSETS = words("b br ch d dr f fj fl g gl h j k kl l m n p pr r s sh sk sol st t tr v w y z");
const VOWELS = words("a a a e e e i i o o o u u ai au ea ia io ou y é ö ø");
const ENDINGS = words("ck l la lo lyd m ma n na nd ne no nt r ra ri rk s sh ssa t th va x ya");

const GATHERINGS = words(
  "Festival Fest Weekender Sound Fields Days Nights Gathering Sessions Live",
);
const STAGES = words(`
  Kiln Garden Dock Dome Grove Yard Barn Terrace Hangar Lakeside Bandstand Cellar Glade Pier Hilltop`);
const GROUNDS = words("Park Fields Farm Docks Showground Meadows Works Airfield Woods Quay");

/** A word that exists in no language, though it could. */
function coinedWord(random: Random): string {
  const syllables = Array.from(
    { length: random.int(1, 3) },
    () => random.pick(ONSETS) + random.pick(VOWELS),
  );
  const word = syllables.join("") + random.pick(ENDINGS);
  return word[0]!.toUpperCase() + word.slice(1);
}

type Pattern = (random: Random) => string;

const given: Pattern = (random) => random.pick(GIVEN_NAMES);
const noun: Pattern = (random) => random.pick(NOUNS);
const phrase: Pattern = (random) => `${random.pick(ADJECTIVES)} ${noun(random)}`;

export const personName: Pattern = (random) =>
  `${given(random)} ${random.chance(0.6) ? random.pick(SURNAMES) : coinedWord(random)}`;

const ARTIST_PATTERNS: Pattern[] = [
  personName,
  personName,
  personName,
  phrase,
  phrase,
  coinedWord,
  (random) => `The ${phrase(random)}s`,
  (random) => `${coinedWord(random)} ${noun(random)}`,
  (random) => `${noun(random)} ${noun(random)}`,
  (random) =>
    random.chance(0.5) ? `DJ ${coinedWord(random)}` : `${given(random)} & the ${noun(random)}s`,
];

export const artistName: Pattern = (random) => random.pick(ARTIST_PATTERNS)(random);

export function festivalName(random: Random, city: string): string {
  const gathering = random.pick(GATHERINGS);
  return random.pick([
    () => phrase(random),
    () => phrase(random),
    () => `${phrase(random)} ${gathering}`,
    () => `${coinedWord(random)} ${gathering}`,
    () => `${noun(random)} & ${noun(random)}`,
    () => `${noun(random)} ${gathering} ${city}`,
    () => coinedWord(random),
  ])();
}

export const venueName: Pattern = (random) => `${noun(random)} ${random.pick(GROUNDS)}`;

export const stageNames = (random: Random, count: number): string[] => [
  "Main Stage",
  ...random.distinct(count - 1, () => random.pick(STAGES)),
];
