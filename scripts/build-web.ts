import { buildWebApp } from "./lib/web-build";

await buildWebApp();
