import { z } from "zod";
import { endpoint } from "./endpoint";
import { festivalBriefSchema } from "./festival-brief";
import { uuid } from "./fields";
import { personSchema } from "./people";

/** `requested`: I asked them. `incoming`: they asked me. */
export const relationshipSchema = z.enum(["self", "friend", "requested", "incoming", "none"]);
export type Relationship = z.infer<typeof relationshipSchema>;

const historyEntrySchema = z
  .object({
    /** The festival's id, or the entry's own when `festival` is null. */
    id: z.string(),
    name: z.string(),
    year: z.int(),
    /** Null for a past edition that the catalog lacks. */
    festival: festivalBriefSchema.nullable(),
    hasRecap: z.boolean(),
  })
  .meta({ id: "HistoryEntry" });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const profileSchema = personSchema
  .extend({
    relationship: relationshipSchema,
    /** Of the friendship or the pending request. */
    friendshipId: uuid.nullable(),
    muted: z.boolean(),
    /** Festivals they went to. */
    festivalCount: z.int(),
    mutualCount: z.int(),
    /** The first few, by name. */
    mutualFriends: z.array(personSchema),
    // The rest is null unless this is me or a friend.
    friendCount: z.int().nullable(),
    /** Soonest first. */
    upcoming: z
      .array(z.object({ festival: festivalBriefSchema, status: z.enum(["going", "interested"]) }))
      .nullable(),
    /** Latest first. */
    history: z.array(historyEntrySchema).nullable(),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;

export const getProfile = endpoint({
  method: "GET",
  path: "/users/:id",
  summary: "What I may see of a person, by id or @handle",
  access: "user",
  params: z.object({ id: z.string().trim().toLowerCase().max(100) }),
  response: profileSchema,
});
