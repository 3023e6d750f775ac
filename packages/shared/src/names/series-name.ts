/** "Glastonbury" for "Glastonbury 2025" or "Glastonbury (2025)". */
export const seriesNameOf = (editionName: string): string =>
  editionName.replace(/(?<=[^\s,–-])[\s,–-]+(?:(?:19|20)\d\d|\((?:19|20)\d\d\))$/, "");
