import { createHash } from "node:crypto";
import * as Contacts from "expo-contacts";
import { fireEvent, screen } from "expo-router/testing-library";
import { renderApp, resetPhone } from "../../testing/render-app";

// Jest cannot run `import()`.
jest.mock("../../contacts/load-rules", () => ({
  loadRules: async () => require("../../contacts/normalise"),
}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "GB" }] }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: async (algorithm, text) =>
    require("node:crypto").createHash(algorithm.replace("-", "")).update(text).digest("hex"),
}));

const sha256 = (text) => createHash("sha256").update(text).digest("hex");
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const discoverTab = () => screen.findByRole("tab", { name: "Discover", selected: true });

async function skipGenresAndArtists({ canAskAgain, willAllow }) {
  jest.clearAllMocks();
  Contacts.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  Contacts.requestPermissionsAsync.mockResolvedValue({ granted: willAllow });
  await resetPhone({ needsOnboarding: true });
  const calls = await renderApp("/", { "PUT /me/contacts": { hashCount: 2, hasOwnNumber: false } });
  await press("Skip");
  await screen.findByLabelText("Search artists");
  await press("Skip");
  return () => calls.filter(({ name }) => name === "PUT /me/contacts").map(({ body }) => body);
}

it("reads only numbers and addresses from the phone, and sends only their hashes", async () => {
  Contacts.Contact.getAllDetails.mockResolvedValue([
    { emails: [{ address: " Sam@Example.com" }], phones: [{ number: "07911 123456" }] },
    { emails: [], phones: [{ number: "+44 7911 123456" }, {}] },
  ]);
  const uploads = await skipGenresAndArtists({ canAskAgain: true, willAllow: true });
  await press("Match my contacts");

  expect(await discoverTab()).toBeOnTheScreen();
  expect(Contacts.Contact.getAllDetails).toHaveBeenCalledWith(["emails", "phones"]);
  expect(uploads()).toEqual([{ hashes: [sha256("+447911123456"), sha256("sam@example.com")] }]);
});

it("moves on, reading nothing, when the permission is refused", async () => {
  const uploads = await skipGenresAndArtists({ canAskAgain: true, willAllow: false });
  await press("Match my contacts");
  expect(await discoverTab()).toBeOnTheScreen();
  expect(Contacts.Contact.getAllDetails).not.toHaveBeenCalled();
  expect(uploads()).toEqual([]);
});

it("leaves the contacts step out when the permission was denied before", async () => {
  await skipGenresAndArtists({ canAskAgain: false, willAllow: false });
  expect(await discoverTab()).toBeOnTheScreen();
  expect(Contacts.requestPermissionsAsync).not.toHaveBeenCalled();
});
