import { reportingOperatorErrors } from "../apps/backend/src/errors";
import { start } from "../apps/backend/src/start";
import { buildWebApp } from "./lib/web-build";

await reportingOperatorErrors(() => start(buildWebApp()));
