import { expect, it } from "vitest";
import { withControlNames } from "./import-text";

it.each([
  [
    "Choose one with --map stage=COLUMN, or name the only stage with --set stage=NAME.",
    "Choose one with Columns › Stage, or name the only stage with a value in Columns › Stage.",
  ],
  ["Choose one with --map name=COLUMN, by header or number.", "Choose one with Columns › Name."],
  ["Say which with --clock pm or --clock 24", "Say which with More options › Clock"],
  [
    "give the week with --week-of 2027-07-09",
    "give the week with More options › Week of: 2027-07-09",
  ],
  ["import it without --replace.", "import it without “Replace the timetable”."],
])("names the screen's control in: %s", (advice, shown) => {
  expect(withControlNames(advice)).toBe(shown);
});
