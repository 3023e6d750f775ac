// The server and Metro, for a phone on the same network. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { reportingOperatorErrors } from "../apps/backend/src/errors";
import { start } from "../apps/backend/src/start";
import { MOBILE_DIR } from "./lib/expo";

await reportingOperatorErrors(async () => {
  const { port } = await start(undefined, { HOST: "0.0.0.0" });
  console.log(
    `This opens the server (port ${port}) and Metro to everyone on your network, over plain HTTP.\n` +
      "Use a network that you trust. Scan the QR code below with Expo Go.\n",
  );
  const metro = spawn("npx", ["expo", "start", "--go", ...process.argv.slice(2)], {
    cwd: MOBILE_DIR,
    stdio: "inherit",
    shell: process.platform === "win32",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_PORT: port,
    },
  });
  // Metro takes over the keyboard, so Ctrl+C reaches it alone.
  metro.on("exit", () => process.emit("SIGINT"));
  process.on("exit", () => metro.kill());
});
