import { expect, it } from "vitest";
import { friendsToCompare, sharedSetIds } from "./shared-sets";

const friend = (id, ...setIds) => ({ person: { id }, setIds });
const idsOf = (friends) => friends.map(({ person }) => person.id).join("");

it("starts with the friends who share the most sets with me", () => {
  const friends = [friend("a", "9"), friend("b"), friend("c", "1"), friend("d", "1", "2")];
  expect(idsOf(friendsToCompare(friends, [], new Set(["1", "2"])))).toBe("dc");
  expect(idsOf(friendsToCompare(friends, ["a stranger"], new Set()))).toBe("ac");
});

it("takes at most five friends from a link, each once", () => {
  const friends = [..."abcdefg"].map((id) => friend(id, "1"));
  expect(idsOf(friendsToCompare(friends, [..."ggxfedcb"], new Set()))).toBe("gfedc");
});

it("highlights sets that two people share, unless they are cancelled", () => {
  const [both, off, alone] = [{ id: "1" }, { id: "2", cancelled: true }, { id: "3" }];
  expect([...sharedSetIds([{ sets: [both, off, alone] }, { sets: [both, off] }])]).toEqual(["1"]);
});
