// npm runs this before it packs the project or installs it from git. pnpm runs it after every
// install, where a build is not wanted and would start another install.
if (!/pnpm[^/\\]*$/.test(process.env.npm_execpath ?? "")) {
  process.argv.splice(2, 0, "scripts/build-package.ts");
  await import("./run.mjs");
}
