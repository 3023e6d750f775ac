import { listKnownArtists } from "@festival/shared/contract/discover";
import { expect, it, onTestFinished } from "vitest";
import { startTestBackend } from "../../testing/backend";
import { addArtist } from "../../testing/fixtures";

it("lists well-known artists by the genres they share, and keeps samples apart", async () => {
  const backend = await startTestBackend();
  onTestFinished(() => backend.close());
  await addArtist(backend, "Star", { genres: ["techno"], popularity: 90 });
  await addArtist(backend, "Both", { genres: ["techno", "house"], popularity: 10 });
  await addArtist(backend, "Horn", { genres: ["jazz"], popularity: 50 });
  await addArtist(backend, "Unknown", { genres: ["techno"], popularity: 0 });
  await addArtist(backend, "Made Up", { genres: ["techno"], popularity: 99, isSample: true });
  const me = await backend.signUp();
  const names = async (query) =>
    (await me.call(listKnownArtists, { query })).items.map(({ name }) => name);

  expect(await names({ genres: [] })).toEqual(["Star", "Horn", "Both"]);
  expect(await names({ genres: ["techno", "house"] })).toEqual(["Both", "Star"]);
  expect(await names({ genres: ["electronic"], limit: 1 })).toEqual(["Star"]);
  expect(await names({ genres: ["techno"], samples: true })).toEqual(["Made Up"]);
});
