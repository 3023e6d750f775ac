import { emailField } from "@festival/shared/contract/accounts";
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { ContactDetails } from "./address-book";

/** The E.164 form. A number saved without a country code is read as one from `region`. */
export function normalisePhone(typed: string, region: string | null): string | undefined {
  const country = region && isSupportedCountry(region) ? region : undefined;
  // Address books wrap numbers in invisible direction marks, and people write 00 for + anywhere.
  const text = typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
  return [text, text.replace(/^00/, "+")]
    .map((reading) => parsePhoneNumberFromString(reading, country))
    .sort((a, b) => Number(b?.isValid() ?? false) - Number(a?.isValid() ?? false))
    .find((phone) => phone?.isPossible())?.number;
}

/** Each address and number once, in the form that is hashed. What is neither is left out. */
export const normaliseContacts = (
  { emails, phones }: ContactDetails,
  region: string | null,
): string[] => [
  ...new Set([
    ...phones.flatMap((phone) => normalisePhone(phone, region) ?? []),
    ...emails.flatMap((email) => emailField.safeParse(email).data ?? []),
  ]),
];
