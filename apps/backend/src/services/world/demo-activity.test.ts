import { CARD_KINDS } from "@festival/shared/contract/feed";
import { expect, test } from "vitest";
import { backendForSuite } from "../../testing/suite";
import { readFeed } from "../feed/read-feed";
import { suggestionsFor } from "../friends/lists";
import { readBadges } from "../notices/badges";
import { addSampleWorld } from "./sample-world";

const backend = backendForSuite();

test("the demo account has every kind of card, a request and suggestions", async () => {
  const { services } = backend;
  const { ana } = (await addSampleWorld(services)).circle;
  const { items } = await readFeed(services, ana.id, { limit: 100 });
  expect(new Set(items.map((card) => card.kind))).toEqual(new Set(CARD_KINDS));
  expect(items[0].post.photos).toHaveLength(2);
  expect(await readBadges(services, ana.id)).toMatchObject({ friendRequests: 1 });
  expect((await suggestionsFor(services.db, ana.id, { limit: 20 })).items).not.toEqual([]);
});
