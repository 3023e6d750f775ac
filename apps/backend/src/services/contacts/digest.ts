import { createHmac } from "node:crypto";

/** What is stored in place of a hash that a phone sent. */
export const digestOf = (secret: string, hash: string): string =>
  createHmac("sha256", secret).update(`contact:${hash}`).digest("base64url");
