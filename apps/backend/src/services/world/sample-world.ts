import { eq } from "drizzle-orm";
import { users } from "../../db/schema/accounts";
import { festivals } from "../../db/schema/catalog";
import { Refusal } from "../../errors";
import { type Services, transact } from "../../services";
import { deleteAccount } from "../accounts/delete-account";
import { hashPassword, readableSecret } from "../accounts/passwords";
import { changeCatalog } from "../catalog/change";
import { removeSampleCatalog } from "../catalog/samples";
import { addDemoActivity } from "./demo-activity";
import type { DemoCircle } from "./demo-circle";
import { type WorldSize, writeWorld } from "./write-world";

const SAMPLE_SIZE: WorldSize = { festivals: 400, artists: 2400, people: 80 };
const SAMPLE_SEED = 2027;

export interface DemoSignIn {
  role: string;
  email: string;
  password: string;
}

export async function addSampleWorld(
  services: Services,
  size = SAMPLE_SIZE,
): Promise<{ circle: DemoCircle; signIns: DemoSignIn[] }> {
  const world = await transact(services, async (work) => {
    if ((await work.db.$count(festivals, eq(festivals.isSample, true))) > 0) {
      throw new Refusal(
        "conflict",
        'The sample world is already there. Run "sample remove" first.',
      );
    }
    const circle = await writeWorld(work, size, SAMPLE_SEED);
    const roles = {
      Ana: circle.ana,
      "Sam, her friend": circle.sam,
      "Catalog editor": circle.editor,
    };
    const signIns: DemoSignIn[] = [];
    for (const [role, { id, email }] of Object.entries(roles)) {
      const password = readableSecret().toLowerCase();
      await work.db
        .update(users)
        .set({ passwordHash: await hashPassword(password) })
        .where(eq(users.id, id));
      signIns.push({ role, email, password });
    }
    return { circle, signIns };
  });
  await addDemoActivity(services, world.circle);
  return world;
}

export async function removeSampleWorld(services: Services): Promise<WorldSize> {
  const people = await services.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.isSample, true));
  for (const { id } of people) await deleteAccount(services, id);
  return {
    ...(await changeCatalog(services, "import", removeSampleCatalog)),
    people: people.length,
  };
}
