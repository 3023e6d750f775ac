import { expect, it } from "vitest";
import { groupNotices } from "./notice-groups";

it("gathers the likes of a post, but not its replies, other posts or likes already read", () => {
  const notices = [
    ["post.reaction", "tent", "Ana", false],
    ["post.reply", "tent", "Ana", false],
    ["post.reaction", "lift", "Sam", false],
    ["post.reaction", "tent", "Mei", false],
    ["post.reply", "tent", "Mei", false],
    ["post.reaction", "tent", "Noor", true],
  ].map(([kind, postId, person, read], id) => ({ id: `${id}`, kind, postId, person, read }));
  expect(groupNotices(notices).map(({ id, people }) => `${id} ${people}`)).toEqual([
    "0 Ana,Mei",
    "1 Ana",
    "2 Sam",
    "4 Mei",
    "5 Noor",
  ]);
});
