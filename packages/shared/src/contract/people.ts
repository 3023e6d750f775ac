import { z } from "zod";
import { uuid } from "./fields";

/** Someone as they appear in a list. Only friends get `avatarUrl`. */
export const personSchema = z
  .object({
    id: uuid,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isSample: z.boolean(),
  })
  .meta({ id: "Person" });
export type Person = z.infer<typeof personSchema>;
