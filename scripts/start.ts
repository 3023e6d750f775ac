import { explainingFailures } from "../apps/backend/src/cli/explain-failure";
import { start } from "../apps/backend/src/start";
import { buildWebApp } from "./lib/web-build";

await explainingFailures(() => start(buildWebApp()));
