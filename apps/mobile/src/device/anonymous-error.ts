const STACK_FRAME = /^\s+at .+(:\d+:\d+|native)\)?$/;

/** The kind of error and where it happened. A message can quote a name, a note or a token. */
export function anonymousError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A thrown ${typeof error}`);
  const kind = /^[A-Za-z]*Error$/.test(error.name) ? error.name : "Error";
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  const anonymous = new Error(kind);
  anonymous.stack = [kind, ...lines.filter((line) => STACK_FRAME.test(line))].join("\n");
  return anonymous;
}
