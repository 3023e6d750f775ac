import type { Person } from "@festival/shared/contract/people";
import { replaceEqualDeep } from "@tanstack/react-query";
import { type Observable, observable } from "../lib/observable";
import type { Documents } from "./storage/documents";

/** My friends as of the last sync, so that companions can be named and chosen offline. */
export interface StoredFriends {
  all: Observable<Person[]>;
  load(): Promise<void>;
  replace(people: Person[]): Promise<void>;
}

export function createStoredFriends(documents: Documents): StoredFriends {
  const all = observable<Person[]>([]);
  return {
    all,
    async load() {
      const stored = await documents.read<Person[]>("friends", Array.isArray);
      if (stored.state === "whole") all.set(stored.data);
    },
    async replace(people) {
      const before = all.get();
      all.set(replaceEqualDeep(before, people));
      // The next sync brings them again, so full storage is no reason to fail this one.
      if (all.get() !== before) await documents.write("friends", people).catch(() => {});
    },
  };
}
