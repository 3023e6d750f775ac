import { expect, test } from "vitest";
import { completeFilters, readFilters } from "./filter-ideas";

const CITIES = [{ city: "Köln", country: "DE" }];
const viewOf = (text: string) => completeFilters(readFilters(text, "2027-03-10"), CITIES)?.view;

test.each([
  ["techno july germany", { genres: ["techno"], months: ["2027-07"], country: ["DE"] }],
  ["Jazz festivals in the UK in Feb", { genres: ["jazz"], months: ["2028-02"], country: ["GB"] }],
  ["techno koln", { genres: ["techno"], city: "Köln", country: ["DE"] }],
  ["new zealand july 2026", { country: ["NZ"], months: ["2026-07"], when: "all" }],
])("%s is offered as filters", (text, view) => {
  expect(viewOf(text)).toEqual(view);
});

test.each(["daft punk", "can", "jan", "glastonbury 2025", "the"])(
  "%s is left as a name",
  (text) => {
    expect(viewOf(text)).toBeUndefined();
  },
);
