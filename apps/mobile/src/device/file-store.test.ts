import { beforeEach, expect, test, vi } from "vitest";
import { fileStore } from "./file-store";

// As on a phone, a write can stop halfway, and a move onto a file deletes it first.
const disk = vi.hoisted(() => ({ files: new Map(), stepsLeft: Number.POSITIVE_INFINITY }));

vi.mock("expo-file-system", () => {
  function step(change) {
    if (disk.stepsLeft-- <= 0) throw new Error("Killed");
    change();
  }
  class File {
    name: string;
    constructor(_folder, name) {
      this.name = name;
    }
    get exists() {
      return disk.files.has(this.name);
    }
    text = async () => disk.files.get(this.name);
    delete = () => step(() => disk.files.delete(this.name));
    write(text) {
      step(() => disk.files.set(this.name, text.slice(0, 1)));
      step(() => disk.files.set(this.name, text));
    }
    moveSync(target, { overwrite = false } = {}) {
      if (target.exists && !overwrite) throw new Error("File exists");
      target.delete();
      step(() => disk.files.set(target.name, disk.files.get(this.name)).delete(this.name));
    }
  }
  class Directory {
    exists = true;
    create() {}
    list = () => [...disk.files.keys()].map((name) => new File(this, name));
  }
  return { File, Directory, Paths: {} };
});

beforeEach(() => disk.files.clear());

test.each([0, 1, 2, 3, 4, 5, 6])(
  "a write killed after %i steps leaves one whole file",
  async (n) => {
    await fileStore.write("user/1/plans", "old");
    disk.stepsLeft = n;
    await fileStore.write("user/1/plans", "new").catch(() => {});
    disk.stepsLeft = Number.POSITIVE_INFINITY;
    expect(await fileStore.list("user/1/")).toEqual(["user/1/plans"]);
    expect(await fileStore.read("user/1/plans")).toBe(n < 4 ? "old" : "new");
  },
);
