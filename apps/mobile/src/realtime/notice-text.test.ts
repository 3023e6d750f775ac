import { expect, it } from "vitest";
import { noticeText, setChangesByFestival } from "./notice-text";

const festival = { id: "1", name: "Nachtwerk", timezone: "Europe/Berlin", dayStartHour: 6 };
const changed = (billing, change) => ({
  kind: "sets.changed",
  festival,
  changes: [{ setId: billing, billing, change, startsAt: "2027-07-02T19:00Z", stageName: "Kiln" }],
});
const told = (...notices) => setChangesByFestival(notices).map((each) => noticeText(each, "me"));

it("names a set that changed, and tells as one what changed while the phone was away", () => {
  expect(told(changed("Oda Mint", "moved"))).toMatchObject([
    { title: "Oda Mint is now Fri 21:00, Kiln", body: "Nachtwerk" },
  ]);
  expect(
    told(
      changed("Oda Mint", "moved"),
      changed("Tessellate", "moved"),
      changed("Oda Mint", "cancelled"),
    ),
  ).toMatchObject([
    {
      title: "2 of your sets changed at Nachtwerk",
      body: "Oda Mint is cancelled\nTessellate is now Fri 21:00, Kiln",
    },
  ]);
});
