// The package's main entry loads every locale on Node; this one loads none.
import isoCountries from "i18n-iso-countries/index.js";
import english from "i18n-iso-countries/langs/en.json" with { type: "json" };
import { foldName } from "./names/fold";

/** Everyday names, where ISO's are formal. */
const SHORT_NAMES: Record<string, string> = {
  BN: "Brunei",
  CD: "DR Congo",
  CG: "Congo",
  CI: "Côte d'Ivoire",
  CN: "China",
  CZ: "Czechia",
  FK: "Falkland Islands",
  FM: "Micronesia",
  GM: "Gambia",
  IR: "Iran",
  LA: "Laos",
  MD: "Moldova",
  MF: "Saint Martin",
  MK: "North Macedonia",
  PS: "Palestine",
  RE: "Réunion",
  RU: "Russia",
  SX: "Sint Maarten",
  SY: "Syria",
  TW: "Taiwan",
  TZ: "Tanzania",
  US: "United States",
  VA: "Vatican City",
  VG: "British Virgin Islands",
  VI: "US Virgin Islands",
};

const ALIASES: Record<string, string[]> = {
  AT: ["Österreich"],
  BA: ["Bosnia"],
  BE: ["Belgique", "België"],
  BR: ["Brasil"],
  CH: ["Schweiz", "Suisse"],
  CV: ["Cabo Verde"],
  DE: ["Deutschland"],
  DK: ["Danmark"],
  ES: ["España"],
  FI: ["Suomi"],
  GB: ["Britain", "England", "Scotland", "Wales", "Northern Ireland"],
  IE: ["Republic of Ireland", "Éire"],
  IT: ["Italia"],
  KR: ["Korea"],
  MK: ["Macedonia"],
  MM: ["Burma"],
  MO: ["Macau"],
  NL: ["Holland", "Nederland"],
  NO: ["Norge"],
  PL: ["Polska"],
  SE: ["Sverige"],
  SZ: ["Swaziland"],
  US: ["America"],
};

const isoNames = new Map(
  Object.entries(english.countries).map(([code, names]) => [code, [names].flat()]),
);

/** Every ISO 3166-1 alpha-2 code, and XK for Kosovo. */
export const COUNTRY_CODES: readonly string[] = [...isoNames.keys()].sort();

/** The English name of a country. An unknown code is its own name. */
export function countryName(iso2: string): string {
  const code = iso2.toUpperCase();
  return SHORT_NAMES[code] ?? isoNames.get(code)?.[0] ?? iso2;
}

function nameKey(text: string): string {
  return foldName(text.replaceAll("&", " and "))
    .replace(/^the /, "")
    .replace(/^st /, "saint ")
    .replaceAll(" ", "");
}

const codesByName = new Map([
  ...COUNTRY_CODES.flatMap((code) =>
    [
      code,
      isoCountries.alpha2ToAlpha3(code) ?? code,
      ...(isoNames.get(code) ?? []),
      ...(ALIASES[code] ?? []),
    ].map((name) => [nameKey(name), code] as const),
  ),
  // Last, so that they settle a name that ISO gives to two countries, such as Congo.
  ...Object.entries(SHORT_NAMES).map(([code, name]) => [nameKey(name), code] as const),
]);

/** The alpha-2 code for a country's name, usual alias, or alpha-2 or alpha-3 code. */
export function findCountry(text: string): string | undefined {
  return codesByName.get(nameKey(text));
}
