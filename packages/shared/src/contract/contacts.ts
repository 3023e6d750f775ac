import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";

/** SHA-256 of a lowercase e-mail address, or of a phone number in E.164 form. */
const contactHash = z.string().regex(/^[0-9a-f]{64}$/, "Use a SHA-256 hash in lowercase hex");

const contactStatusSchema = z
  .object({
    /** How many addresses and numbers I have uploaded. */
    hashCount: z.int(),
    hasOwnNumber: z.boolean(),
  })
  .meta({ id: "ContactStatus" });
export type ContactStatus = z.infer<typeof contactStatusSchema>;

export const getContactStatus = endpoint({
  method: "GET",
  path: "/me/contacts",
  summary: "What is stored for matching my contacts; the hashes are never returned",
  access: "user",
  response: contactStatusSchema,
});

export const replaceContacts = endpoint({
  method: "PUT",
  path: "/me/contacts",
  summary: "Replace the hashes of my contacts; matches appear in the friend suggestions",
  access: "user",
  body: z.object({
    hashes: z
      .array(contactHash)
      .max(LIMITS.contactHashes, `Send at most ${LIMITS.contactHashes.toLocaleString("en")}`),
  }),
  response: contactStatusSchema,
});

export const setOwnNumber = endpoint({
  method: "PUT",
  path: "/me/phone-number",
  summary: "Let people who have my phone number find me",
  access: "user",
  body: z.object({ hash: contactHash }),
  response: contactStatusSchema,
});

export const removeContactHashes = endpoint({
  method: "DELETE",
  path: "/me/contacts",
  summary: "Remove the hashes of my contacts and of my own number",
  access: "user",
  response: contactStatusSchema,
});
