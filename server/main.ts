import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";

import { pino } from "pino";

import { HOUR_IN_MS } from "@/domain/time";

import { createApp } from "./createApp";
import { logFailure } from "./log";
import { openPostgresStore } from "./postgres/postgresStore";
import { purge } from "./purge";
import { emailsToAllow, proxiesToTrust, readSettings } from "./settings";
import { createSmtpMailer } from "./smtpMailer";

const TIME_TO_FINISH = 20_000;

/** Longer than a proxy's usual minute. A call that meets our closing of its connection fails. */
const IDLE_CONNECTIONS = { keepAliveTimeout: 75_000 };

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = pino();
  const store = await openPostgresStore(settings.DATABASE_URL, join(__dirname, "migrations"), log);
  const stopping = new AbortController();
  const app = createApp({
    store,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM, log),
    clock: Date.now,
    secret: settings.AUTH_SECRET,
    allowedEmails: emailsToAllow(settings.ALLOWED_EMAILS),
    log,
    stopping: stopping.signal,
    webFolder: join(__dirname, "../web"),
    trustProxy: proxiesToTrust(settings.TRUST_PROXY),
  });
  const server = createServer(IDLE_CONNECTIONS, app).listen(settings.PORT, settings.HOST);
  await once(server, "listening");

  const purgeNow = (): Promise<void> =>
    purge(store, Date.now()).catch((error) => logFailure(log, "The purge failed", error));
  let purging = purgeNow();
  const schedule = setInterval(() => (purging = purgeNow()), HOUR_IN_MS);

  function stop(): void {
    log.info("Finishing open requests");
    clearInterval(schedule);
    stopping.abort();
    server.close(() => void purging.then(store.close));
    // A kept-alive connection falls idle only when its request is answered.
    setInterval(() => server.closeIdleConnections(), 100).unref();
    setTimeout(() => server.closeAllConnections(), TIME_TO_FINISH).unref();
  }
  process.once("SIGTERM", stop).once("SIGINT", stop);
  log.info(server.address(), "Listening");
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`Shutterday could not start. ${error.message || error.code}`);
  process.exit(1);
});
