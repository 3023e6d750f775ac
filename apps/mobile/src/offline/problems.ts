import { type Observable, observable } from "../lib/observable";
import type { NotSavedError } from "../lib/storage";
import type { Documents } from "./storage/documents";
import { createJournal, type Filed } from "./storage/journal";

interface ProblemDetails {
  title: string;
  reason: string;
  /** What the user had typed, so that they can put it back. */
  note?: { festivalId: string; setId: string; text: string };
}

/** A change that did not reach the server. It stays until the user has dealt with it. */
export type Problem = Filed<ProblemDetails>;

export interface Problems {
  all: Observable<readonly Problem[]>;
  /** Something to say once, such as that storage is full. */
  warning: Observable<{ message: string } | null>;
  /** Throws `NotSavedError`, so that the edit and its text stay in line until there is room. */
  record(problem: ProblemDetails): Promise<void>;
  dismiss(id: string): Promise<void>;
  warn(message: string): void;
  load(): Promise<unknown>;
}

export function createProblems(context: {
  documents: Documents;
  now(): number;
  newId(): string;
}): Problems {
  const journal = createJournal<ProblemDetails>({
    ...context,
    folder: "problems",
    isWhole: (problem) => problem.title && problem.reason,
  });
  const warning = observable<{ message: string } | null>(null);
  const isSame = (a: ProblemDetails, b: ProblemDetails): boolean =>
    a.title === b.title && a.reason === b.reason && a.note?.text === b.note?.text;

  return {
    all: journal.entries,
    warning,
    async record(problem) {
      // A replayed edit fails the same way twice.
      if (journal.entries.get().some((each) => isSame(each, problem))) return;
      await journal.add([problem]).catch((error: NotSavedError) => {
        warning.set({ message: `${problem.title}. ${error.message}` });
        throw error;
      });
    },
    dismiss: journal.remove,
    warn: (message) => warning.set({ message }),
    load: journal.load,
  };
}
