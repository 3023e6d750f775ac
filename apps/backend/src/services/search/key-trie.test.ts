import { align } from "@festival/shared/names/typos";
import fc from "fast-check";
import { expect, test } from "vitest";
import { KeyTrie } from "./key-trie";

const keys = fc.array(fc.stringMatching(/^[a-e]{1,9}$/), { maxLength: 400, size: "max" });
const typed = fc.stringMatching(/^[a-e]{4,8}$/);

function trieOf(list: string[]): KeyTrie {
  const trie = new KeyTrie();
  for (const [rank, key] of list.entries()) trie.add(key, rank, 1);
  return trie;
}

test("a branch counts the keys under it and knows their best rank", () => {
  const property = fc.property(keys, fc.stringMatching(/^[a-e]{1,3}$/), (list, prefix) => {
    const isUnder = (key: string) => key.startsWith(prefix);
    const size = list.filter(isUnder).length;
    const expected = size ? { prefix, size, rank: list.findIndex(isUnder), typos: 0 } : undefined;
    expect(trieOf(list).branchAt(prefix)).toEqual(expected);
  });
  fc.assert(property, { seed: 6 });
});

test("the branches near a text hold exactly the keys that the shared rules match", () => {
  const property = fc.property(keys, typed, fc.constantFrom(1, 2), (list, text, allowed) => {
    const branches = trieOf(list).branchesNear(text, allowed);
    const isReached = (key: string) => branches.some(({ prefix }) => key.startsWith(prefix));
    expect(list.filter(isReached)).toEqual(list.filter((key) => align(text, key, 0, allowed)));
  });
  fc.assert(property, { seed: 6 });
});
