import { expect, it } from "vitest";
import { personReference } from "./person-reference";

const ID = "0b9a3c52-6f1e-4c8a-9d27-5e41f7a8b6c3";

it.each([
  ["sam", undefined],
  [" @Sam_K ", "@sam_k"],
  ["Add me: https://festival.test/app/person/@sam_k.", "@sam_k"],
  ["https://festival.test/app/person/%40sam_k?from=chat", "@sam_k"],
  [`festivalschedule://person/${ID}`, ID],
  ["Sam K", undefined],
  ["", undefined],
])("reads %j as %s", (typed, reference) => {
  expect(personReference(typed)).toBe(reference);
});
