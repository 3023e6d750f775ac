import { bundleServer } from "./lib/server-bundle";
import { buildWebApp } from "./lib/web-build";

await Promise.all([bundleServer(), buildWebApp()]);
