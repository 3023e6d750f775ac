import anyAscii from "any-ascii";

/** A name as lowercase ASCII words separated by single spaces, for matching however it is typed. */
export function foldName(name: string): string {
  const unaccented = name.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
  return anyAscii(unaccented)
    .toLowerCase()
    .replace(/&/g, " and ")
    .replace(/['`]/g, "")
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}
