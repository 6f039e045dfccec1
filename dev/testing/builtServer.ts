import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

import { buildServer } from "../serverBuild";
import { clientOf } from "./http";
import { createTestDatabase } from "./postgres";

async function startInbox(codes: Map<string, string>) {
  const inbox = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(message, { envelope }, done) {
      codes.set(envelope.rcptTo[0].address, /code is (\d{6})/.exec(await text(message))?.[1] ?? "");
      done();
    },
  });
  await once(inbox.listen(0, "127.0.0.1"), "listening");
  return inbox;
}

export type Deployment = Awaited<ReturnType<typeof deploy>>;

/**
 * A copy of `dist/` far from any `node_modules`, with a database and a mail server of its own.
 * Tests that run before the build have the server alone built `fromSource`.
 */
export async function deploy({ fromSource = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "shutterday-"));
  if (fromSource) buildServer(join(folder, "server"));
  else cpSync("dist", folder, { recursive: true });
  const codes = new Map<string, string>();
  const database = await createTestDatabase();
  const inbox = await startInbox(codes);
  const children: ChildProcess[] = [];

  async function start(settings = {}) {
    const child = spawn(process.execPath, ["server/main.js"], {
      cwd: folder,
      env: {
        NODE_ENV: "production",
        DATABASE_URL: database.url,
        SMTP_URL: `smtp://127.0.0.1:${(inbox.server.address() as AddressInfo).port}`,
        MAIL_FROM: "Shutterday <codes@example.com>",
        AUTH_SECRET: "only-for-these-tests",
        HOST: "127.0.0.1",
        PORT: "0",
        ...settings,
      },
    });
    children.push(child);
    const log = createInterface(child.stdout);
    const port = await new Promise((resolve, reject) => {
      log.on("line", (line) => line.includes("Listening") && resolve(JSON.parse(line).port));
      text(child.stderr).then((said) => reject(new Error(said)));
    });
    // The rest of the log is let through unread, so that it costs a benchmark's devices no time.
    log.close();
    child.stdout.resume();
    return { child, ...clientOf(`http://127.0.0.1:${port}`, codes) };
  }

  async function remove() {
    for (const child of children) child.kill("SIGKILL");
    inbox.close();
    await database.drop();
    rmSync(folder, { recursive: true });
  }

  return { start, remove, codes, databaseUrl: database.url };
}
