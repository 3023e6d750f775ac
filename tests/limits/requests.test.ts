import { createHash } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { describe, expect, it } from "vitest";
import { openSocket } from "../../apps/backend/src/testing/social";
import { logout, updateMe } from "../../packages/shared/src/contract/accounts";
import { replaceContacts } from "../../packages/shared/src/contract/contacts";
import { listFestivals } from "../../packages/shared/src/contract/discover";
import { importFile } from "../../packages/shared/src/contract/imports";
import { uploadPhoto } from "../../packages/shared/src/contract/posts";
import { search } from "../../packages/shared/src/contract/search";
import { LIMITS } from "../../packages/shared/src/limits";
import { DATABASES } from "../faults/support/site";
import { cappedServer, refusal } from "./support/capped-server";
import { MB } from "./support/measure";

const MESSAGE_TOO_BIG = 1009;
const FORM = { "content-type": "multipart/form-data; boundary=edge" };
const FORM_START = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

describe.each(DATABASES)("%s", (kind) => {
  const server = cappedServer(kind, 256);
  const send = (endpoint, input, mostMb = 100) =>
    server.within(mostMb, () => server.editor.send(endpoint, input));
  const jsonOf = (bytes: number) => ({ body: { more: "x".repeat(bytes - '{"more":""}'.length) } });
  const hashes = (length: number) => ({
    body: {
      hashes: Array.from({ length }, (_, n) => createHash("sha256").update(`${n}`).digest("hex")),
    },
  });

  describe.each([
    ["a JSON body", updateMe, LIMITS.jsonBodyBytes, jsonOf, refusal(413, /1 MB/)],
    ["a signed-out JSON body", logout, LIMITS.signedOutBodyBytes, jsonOf, refusal(413, /16 KB/)],
    ["contact hashes", replaceContacts, LIMITS.contactHashes, hashes, refusal(400, /10,000/)],
    [
      "search text",
      search,
      LIMITS.searchLength,
      (length) => ({ query: { q: "ab ".repeat(length).slice(0, length) } }),
      refusal(400, /100 characters/),
    ],
    [
      "page size",
      listFestivals,
      LIMITS.pageSize,
      (limit) => ({ query: { limit } }),
      refusal(400, /limit: .*100/),
    ],
  ])("%s", (_, endpoint, limit, inputOf, refused) => {
    it("at the limit", async () => {
      expect((await send(endpoint, inputOf(limit))).status).toBeLessThan(300);
    });
    it("one over", async () => {
      expect(await send(endpoint, inputOf(limit + 1))).toMatchObject(refused);
    });
  });

  it.runIf(kind === "postgres")("an upload that stalls", { timeout: 45_000 }, async () => {
    const authorization = `Bearer ${server.editor.token}`;
    const headers = { ...FORM, authorization, "content-length": MB };
    const outgoing = request(server.site.url + uploadPhoto.path, { method: "POST", headers });
    outgoing.write(FORM_START);
    expect(await once(outgoing, "error")).toMatchObject([{ code: "ECONNRESET" }]);
  });

  it("a megabyte of bad list items", async () => {
    const body = { hashes: Array(LIMITS.jsonBodyBytes / 2 - 10).fill(0) };
    expect(await send(replaceContacts, { body })).toMatchObject(refusal(400, /hashes/));
  });

  it.each([
    ["chunked JSON body", updateMe, {}, '{"more":"', /1 MB/],
    ["chunked photo", uploadPhoto, FORM, FORM_START, /10 MB/],
    [
      "photo declared as 1 TB",
      uploadPhoto,
      { ...FORM, "content-length": `${2 ** 40}` },
      FORM_START,
      /10 MB/,
    ],
    ["chunked import", importFile, FORM, FORM_START, /50 MB/],
  ])("an endless %s", async (_, endpoint, headers, start, message) => {
    const answer = await server.within(150, () => server.sendEndless(endpoint, headers, start));
    expect(answer).toMatchObject(refusal(413, message));
  });

  it.each([
    ["a socket message of 100 MB", (socket) => socket.send(Buffer.alloc(100 * MB))],
    [
      "a socket message in 10,000 fragments",
      (socket) => {
        for (let n = 0; n < 10_000; n++) socket.send("x".repeat(1000), { fin: false });
      },
    ],
  ])("%s", async (_, flood) => {
    const { socket, closed } = await openSocket(server.site, server.editor.token);
    socket.on("error", () => {});
    const code = await server.within(50, () => {
      flood(socket);
      return closed;
    });
    expect(code).toBe(MESSAGE_TOO_BIG);
  });
});
