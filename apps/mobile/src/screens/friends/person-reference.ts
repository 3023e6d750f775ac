const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HANDLE = /^@[a-z0-9_]{3,20}$/;
const IN_LINK = /\/person\/((?:@|%40)?[\w-]+)/;

/**
 * "@Ana" or a pasted profile link, with any words around it, as `getProfile` takes it. A bare "ana"
 * names nobody: it may be a first name, and the handle a stranger's.
 */
export function personReference(typed: string): string | undefined {
  const text = typed.trim().toLowerCase();
  const named = IN_LINK.exec(text)?.[1]?.replace("%40", "@") ?? text;
  return HANDLE.test(named) || ID.test(named) ? named : undefined;
}
