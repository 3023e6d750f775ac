// Installs the project outside the checkout, from `npm pack` and from a git URL, and uses it as an
// operator would. `npm run test:package -- pack` takes one route. The git route installs HEAD.
import assert from "node:assert/strict";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { filesUnder } from "./lib/files-under";
import { ROOT_DIR } from "./lib/root";
import { addressOf } from "./lib/server-process";

const scratch = mkdtempSync(join(tmpdir(), "festival-package-"));

// Nothing of this checkout, nor of the npm script that runs this, may help the package along.
const LEFT_OUT =
  /^(npm_(?!config_registry)|INIT_CWD|NODE_|DATA_DIR|MEDIA_DIR|DATABASE_URL|SIGNING_)/;
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !LEFT_OUT.test(name))),
  PATH: process.env
    .PATH!.split(delimiter)
    .filter((folder) => !folder.includes(join("node_modules", ".bin")))
    .join(delimiter),
  HOST: "127.0.0.1",
  PORT: "0",
};

const run = async (cwd: string, program: string, ...args: string[]): Promise<string> =>
  (await promisify(execFile)(program, args, { cwd, env })).stdout;

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

const SOURCES: Record<string, () => Promise<string>> = {
  async pack() {
    await run(ROOT_DIR, "npm", "pack", "--pack-destination", scratch);
    const tarball = join(scratch, readdirSync(scratch).find((name) => name.endsWith(".tgz"))!);
    console.log(`The tarball is ${megabytes(statSync(tarball).size)}.`);
    return tarball;
  },
  git: async () => `git+${pathToFileURL(ROOT_DIR)}`,
};

async function whileServing<Result>(
  cwd: string,
  use: (url: string, printed: () => string) => Promise<Result>,
): Promise<Result> {
  // A group of its own, signalled whole as a terminal's Ctrl+C would.
  const npx = spawn("npx", ["--no", "festival-schedule", "start"], {
    cwd,
    env,
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const closed = once(npx, "close");
  const interrupt = (): void => void (npx.exitCode === null && process.kill(-npx.pid!, "SIGINT"));
  process.once("exit", interrupt);
  let printed = "";
  npx.stdout.on("data", (text) => (printed += text));
  try {
    const url = await addressOf(npx.stdout);
    assert(url, "start ended without printing an address");
    return await use(url, () => printed);
  } finally {
    process.off("exit", interrupt);
    interrupt();
    await closed;
  }
}

async function answerTo(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  assert(response.ok, `${url} answered ${response.status}`);
  return response;
}

async function checkWebApp(url: string): Promise<void> {
  assert.match(await (await answerTo(url)).text(), /<script[^>]+src="\/app\//);
  const worker = await (await answerTo(`${url}/app/service-worker.js`)).text();
  const files: string[] = JSON.parse(/"files":(\[.*?\])\}/.exec(worker)![1]!);
  assert(files.length > 0);
  for (const file of files.filter((each) => !each.endsWith(".html"))) {
    const { headers } = await answerTo(url + file, { method: "HEAD" });
    assert.doesNotMatch(headers.get("content-type")!, /html/, `${file} is not in the package`);
  }
}

/** Signs in with the first demo account that `start` printed. */
async function demoClient(url: string, printed: string) {
  const [, email, password] = /(\S+@\S+) +(\S+)/.exec(printed)!;
  const body = JSON.stringify({ email, password });
  const signedIn = await (await answerTo(`${url}/auth/login`, { method: "POST", body })).json();
  const headers = { authorization: `Bearer ${signedIn.accessToken}` };
  return (path: string, init?: RequestInit) => answerTo(url + path, { ...init, headers });
}

async function checkInstalled(folder: string): Promise<void> {
  const command = (...args: string[]) =>
    run(folder, "npx", "--no", "--", "festival-schedule", ...args);
  const write = (name: string, text: string): void => writeFileSync(join(folder, name), text);
  const installed = filesUnder(join(folder, "node_modules"));
  const bytes = installed.reduce((sum, file) => sum + statSync(file).size, 0);
  console.log(`The install is ${megabytes(bytes)}.`);
  for (const tool of ["expo", "tsx", "pnpm"]) {
    assert(!existsSync(join(folder, "node_modules", tool)), `${tool} was installed`);
  }
  assert.match(await command("import", "--help"), /^Usage: npx festival-schedule import/);

  write("festivals.csv", "name,start,end,city\nQuillfeather,2099-07-03,2099-07-05,Utrecht\n");
  write("sets.csv", "artist,stage,day,start,end\nThe Inkwells,Barn,2099-07-03,20:00,21:00\n");
  const photoUrl = await whileServing(folder, async (url, printed) => {
    await checkWebApp(url);
    await answerTo(`${url}/openapi.json`);
    const call = await demoClient(url, printed());
    assert.match(await command("import", "festivals", "festivals.csv"), /1 added/);
    const body = new FormData();
    body.append("file", await (await answerTo(`${url}/app/icon-amber.png`)).blob());
    const photo = await (await call("/media", { method: "POST", body })).json();
    return photo.url;
  });

  const timetable = ["import", "timetable", "sets.csv", "--festival", "Quillfeather"];
  assert.match(await command(...timetable), /1 added/);
  await command("backup", "backup.tar.gz");
  rmSync(join(folder, ".data"), { recursive: true });
  await command("restore", "backup.tar.gz");

  await whileServing(folder, async (url, printed) => {
    const call = await demoClient(url, printed());
    const found = await (await call("/search?q=quillfeather")).json();
    const { sets } = await (await call(`/festivals/${found.festivals[0].id}/download`)).json();
    assert.equal(sets[0].billing, "The Inkwells");
    assert.equal((await call(photoUrl)).headers.get("content-type"), "image/jpeg");
  });
  assert.deepEqual(filesUnder(join(folder, "node_modules")), installed);
}

process.once("SIGINT", () => process.exit(1));
process.once("exit", () => rmSync(scratch, { recursive: true, force: true }));

const routes = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES);
for (const route of routes) {
  const source = SOURCES[route];
  assert(source, `The routes are ${Object.keys(SOURCES).join(" and ")}.`);
  console.log(`\nInstalling from ${route}.`);
  const folder = join(scratch, `${route} route`);
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  await run(folder, "npm", "install", "--no-audit", "--no-fund", await source());
  await checkInstalled(folder);
  console.log(`From ${route}: start, import, backup and restore work.`);
}
