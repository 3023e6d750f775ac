import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { getLocales } from "expo-localization";
import type { ContactDetails } from "./address-book";
import { loadRules } from "./load-rules";

const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

const region = (): string | null => getLocales()[0]?.regionCode ?? null;

export async function hashContacts(details: ContactDetails): Promise<string[]> {
  const { normaliseContacts } = await loadRules();
  return Promise.all(normaliseContacts(details, region()).map(sha256));
}

/** Undefined when the text is not a phone number. */
export async function hashPhoneNumber(typed: string): Promise<string | undefined> {
  const number = (await loadRules()).normalisePhone(typed, region());
  return number && sha256(number);
}
