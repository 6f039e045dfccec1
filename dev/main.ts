import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";

import { lanNetwork } from "lan-network";
import { pino } from "pino";

import { openPostgresStore } from "@/server/postgres/postgresStore";

import { EXPO_CLI, offlineSetting } from "./expoAccount";
import { createMemoryStore } from "./standIn/memoryStore";
import { createStandIn, TEST_LOGIN } from "./standIn/standIn";

const APP_PORT = "8081";
const port = Number(process.env.PORT ?? 8082);

const staysLocal = ["127.0.0.1", "localhost"].includes(process.env.HOST ?? "");

async function main(): Promise<void> {
  const log = pino({ level: "warn" });
  const databaseUrl = process.env.DATABASE_URL;
  const app = await createStandIn({
    store: databaseUrl
      ? await openPostgresStore(databaseUrl, "server/migrations", log)
      : createMemoryStore(),
    mailer: {
      sendCode: async (email, code) => console.log(`\nThe code for ${email} is ${code}\n`),
    },
    clock: Date.now,
    log,
  });
  await once(createServer(app).listen(port, process.env.HOST), "listening");
  const serverUrl = `http://${process.env.HOST ?? (await lanNetwork()).address}:${port}`;
  const offline = await offlineSetting(process.env);

  console.log(`
  Shutterday      http://localhost:${APP_PORT}, or the QR code in Expo Go
  Sync server     ${serverUrl}, with its data in ${databaseUrl ? "PostgreSQL" : "memory"}
  Its switches    http://localhost:${port}/switches
  Expo            ${offline === "0" ? "online: sign in to Expo Go with the same account" : "offline: an iPhone needs the internet and `npx expo login` first"}

  For a sample studio, open More > Settings > Sign in, and enter ${TEST_LOGIN}.
  The code is printed here.
`);

  const bundler = spawn(
    process.execPath,
    [EXPO_CLI, "start", "--port", APP_PORT, ...(staysLocal ? ["--localhost"] : [])],
    {
      stdio: "inherit",
      env: { EXPO_PUBLIC_API_URL: serverUrl, ...process.env, EXPO_OFFLINE: offline },
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"] as const)
    process.on(signal, () => bundler.kill(signal));
  bundler.on("exit", (code) => process.exit(code ?? 0));
}

main().catch((error: Error) => {
  console.error(`Shutterday could not start. ${error.message}`);
  process.exit(1);
});
