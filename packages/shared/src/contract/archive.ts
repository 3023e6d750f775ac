import { z } from "zod";
import { festivalSchema, setSchema, stageSchema } from "./catalog";
import { endpoint } from "./endpoint";
import { catalogId, instant, pageOf, pageQuery, uuid, uuidParams } from "./fields";
import { personSchema } from "./people";

/** A set in someone's archive. Others get its note and companions only if it is shared. */
const archiveEntrySchema = z
  .object({
    set: setSchema,
    stage: stageSchema,
    attended: z.boolean().nullable(),
    note: z.string().nullable(),
    companions: z.array(personSchema),
    sharedWithFriends: z.boolean(),
  })
  .meta({ id: "ArchiveEntry" });
export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;

const archivedFestivalSchema = z
  .object({ festival: festivalSchema, entries: z.array(archiveEntrySchema) })
  .meta({ id: "ArchivedFestival" });
export type ArchivedFestival = z.infer<typeof archivedFestivalSchema>;

export const getArchive = endpoint({
  method: "GET",
  path: "/users/:id/archive",
  summary: "Past festivals and their sets, latest first; for a friend, what they share",
  access: "user",
  params: uuidParams,
  query: z.object(pageQuery),
  response: pageOf(archivedFestivalSchema),
});

const recapSchema = archivedFestivalSchema
  .extend({
    id: z.string(),
    userId: uuid,
    person: personSchema,
    festivalId: catalogId,
    setIds: z.array(catalogId),
    totalMinutes: z.int(),
    topStageId: catalogId,
    generatedAt: instant,
  })
  .meta({ id: "Recap" });
export type Recap = z.infer<typeof recapSchema>;

export const getRecap = endpoint({
  method: "GET",
  path: "/users/:id/recaps/:festivalId",
  summary: "What someone saw at a festival that has ended",
  access: "user",
  params: z.object({ id: uuid, festivalId: catalogId }),
  response: recapSchema,
});
