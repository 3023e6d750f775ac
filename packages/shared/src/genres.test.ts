import { describe, expect, it } from "vitest";
import {
  findGenre,
  GENRES,
  genreFamily,
  genreLabel,
  genresFromText,
  isGenre,
  withFamilyMembers,
} from "./genres";

describe("genres", () => {
  it("gives every id, label and alias to one genre only", () => {
    for (const { id, label, aliases } of GENRES) {
      for (const name of [id, label, ...aliases]) expect(findGenre(name), name).toBe(id);
    }
    expect(new Set(GENRES.map(({ id }) => id)).size).toBe(GENRES.length);
  });

  it("expands a family to its members, and a member to itself", () => {
    expect(genreFamily("techno")).toBe("electronic");
    expect(withFamilyMembers(["electronic"])).toEqual(
      expect.arrayContaining(["electronic", "techno"]),
    );
    expect(withFamilyMembers(["techno", "techno"])).toEqual(["techno"]);
  });

  it("tolerates an unknown id", () => {
    expect(isGenre("polka")).toBe(false);
    expect(genreLabel("polka")).toBe("polka");
  });

  it("finds a genre by the whole text only", () => {
    expect(findGenre("Drum 'n' Bass")).toBe("drum-and-bass");
    expect(findGenre("HIPHOP")).toBe("hip-hop");
    expect(findGenre("Rock am Ring")).toBeUndefined();
    expect(findGenre("")).toBeUndefined();
  });

  it.each([
    ["Jazz, Blues", ["jazz", "blues"]],
    ["Melodic death metal", ["death-metal"]],
    ["Musiques électroniques", ["electronic"]],
    ["Rhythm and blues; R&B", ["rnb"]],
    ["Folk rock", ["folk", "rock"]],
    ["Alternative metal", ["metal"]],
    ["Dance music / Weltmusik", ["edm", "world"]],
    ["Théâtre, cinéma", []],
  ])("reads %s", (text, ids) => {
    expect(genresFromText(text)).toEqual(ids);
  });
});
