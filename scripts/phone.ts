// The server and Metro, for a phone on the same network. Arguments go to `expo start`.
import { explainingFailures } from "../apps/backend/src/cli/explain-failure";
import { start } from "../apps/backend/src/start";
import { spawnExpo } from "./lib/expo";

await explainingFailures(async () => {
  const { port } = await start(undefined, { HOST: "0.0.0.0" });
  console.log(
    `This opens the server (port ${port}) and Metro to everyone on your network, over plain HTTP.\n` +
      "Use a network that you trust. Scan the QR code below with Expo Go.\n",
  );
  const args = ["start", "--go", ...process.argv.slice(2)];
  const metro = spawnExpo(args, { EXPO_PUBLIC_API_PORT: port }, "inherit");
  // Metro takes over the keyboard, so Ctrl+C reaches it alone.
  metro.on("exit", () => process.emit("SIGINT"));
  process.on("exit", () => metro.kill());
});
