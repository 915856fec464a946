// Starts the server and Metro. Plain JavaScript, so that an older Node reaches the version message.
import { existsSync } from "node:fs";

import { concurrently } from "concurrently";

const REQUIRED_NODE_MAJOR = 24;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (parseInt(process.versions.node, 10) !== REQUIRED_NODE_MAJOR) {
  exitWithMessage(`Scute needs Node ${REQUIRED_NODE_MAJOR}, but this is Node ${process.versions.node}.`);
}
if (!existsSync("server/node_modules")) {
  exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
}

const { result } = concurrently(
  [
    { name: "server", command: "npm --silent --prefix server run dev" },
    // Raw mode gives Metro the terminal, for its QR code and keyboard shortcuts.
    { name: "metro", command: "expo start dev --dev-client --scheme herp", raw: true },
  ],
  { killOthersOn: ["success", "failure"] },
);
result.catch(() => {
  process.exitCode = 1;
});
