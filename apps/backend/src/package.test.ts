import { expect, it } from "vitest";
import root from "../../../package.json";
import backend from "../package.json";

it("the package installs the versions that the server is tested with", () => {
  expect(backend.dependencies).toMatchObject(root.dependencies);
});
