import { z } from "zod";

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HANDLE = /^@?([a-z0-9_]{3,20})$/;
const IN_LINK = /\/person\/((?:@|%40)?[\w-]+)/;

/** "ana", "@Ana" or a pasted profile link, with any words around it, as `getProfile` takes it. */
export const personReference = z.string().transform((typed, context) => {
  const text = typed.trim().toLowerCase();
  const named = IN_LINK.exec(text)?.[1]?.replace("%40", "@") ?? text;
  const handle = HANDLE.exec(named)?.[1];
  if (handle) return `@${handle}`;
  if (ID.test(named)) return named;
  context.addIssue("Type a handle, such as @ana, or paste a profile link");
  return z.NEVER;
});
