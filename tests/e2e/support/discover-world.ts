import { plansOn } from "../../../apps/backend/src/services/discover/testing/plans";
import type { TestBackend } from "../../../apps/backend/src/testing/backend";
import { addFestival, befriend } from "../../../apps/backend/src/testing/fixtures";

export const JANUARY = "2027-01-15T12:00:00Z";

const at = (city, country, lat, lng, timezone = "Europe/Berlin") => ({
  city,
  country,
  lat,
  lng,
  timezone,
});
const LEIPZIG = at("Leipzig", "DE", 51.34, 12.37);
const BERLIN = at("Berlin", "DE", 52.52, 13.4);
const on = (startDate, endDate = startDate) => ({ startDate, endDate });
const set = (artist, stage, day, hour) => ({
  artist,
  stage,
  startsAt: `${day}T${hour}:00:00Z`,
  endsAt: `${day}T${hour + 1}:30:00Z`,
});

/** Ten coming festivals, one in each state, a past edition, and three friends with plans. */
export async function addDiscoverWorld(backend: TestBackend) {
  const add = (name, genres, ...parts) =>
    addFestival(backend, Object.assign({ name, genres }, ...parts));
  const nachtwerk = await add(
    "Nachtwerk",
    ["techno", "house"],
    LEIPZIG,
    on("2027-07-09", "2027-07-11"),
    {
      venueName: "Alte Ziegelei",
      website: "https://nachtwerk.example",
      sets: [
        set("Oda Mint", "Kiln", "2027-07-09", 19),
        set("Kilo Vera", "Kiln", "2027-07-09", 21),
        set("Pale Harbour", "Garden", "2027-07-09", 18),
        set("Oda Mint", "Garden", "2027-07-10", 14),
        { ...set("Tessellate", "Garden", "2027-07-09", 20), cancelled: true },
      ],
    },
  );
  const lastYear = await add("Nachtwerk", ["techno"], LEIPZIG, on("2026-07-10"), {
    seriesId: nachtwerk.seriesId,
    sets: [set("Pale Harbour", "Garden", "2026-07-10", 18)],
  });
  const costa = await add(
    "Costa Brava Sound",
    ["pop"],
    at("Girona", "ES", 41.98, 2.82),
    on("2027-06-28", "2027-07-04"),
    {
      lineup: ["Juno Reyes", "Kilo Vera", "Pale Harbour"],
    },
  );
  await add("Winterlicht", ["ambient"], BERLIN, on("2027-01-14", "2027-01-17"), { isSample: true });
  await add(
    "Blue Quay Jazz",
    ["jazz", "soul"],
    at("Porto", "PT", 41.15, -8.61),
    on("2027-07-15", "2027-07-18"),
  );
  await add(
    "Hollow Oak Gathering of Traditional Music and Dance",
    ["folk"],
    at("Ludlow", "GB", 52.37, -2.72),
    on("2027-07-30", "2027-08-02"),
    { cancelled: true },
  );
  await add(
    "Fjordlyd",
    ["indie"],
    at("Bergen", "NO", 60.39, 5.32),
    on("2027-08-05", "2027-08-07"),
    { lineup: ["Pale Harbour"] },
  );
  await add("Betonwelle", ["techno"], BERLIN, on("2027-09-03", "2027-09-05"));
  const undated = await add(
    "Moldau Nights",
    ["techno"],
    at("Prague", "CZ", 50.09, 14.42),
    on(null),
    { usualMonth: 7 },
  );
  await add("Elbklang", ["rock"], at("Dresden", "DE", 51.05, 13.74), on(null), { usualMonth: 7 });
  await add("Iron Meadow", ["metal"], at("Kraków", "PL", 50.06, 19.94), on(null));

  const me = await backend.signUp("me_too");
  const { attend, pick } = plansOn(backend);
  for (const handle of ["ana", "sam", "mei"]) {
    const friend = await backend.signUp(handle);
    await befriend(backend, me, friend);
    await attend(friend, costa);
    if (handle === "mei") await attend(friend, nachtwerk, "interested");
    else await pick(friend, nachtwerk.sets[1]);
  }
  return { me, nachtwerk, lastYear, costa, undated };
}
