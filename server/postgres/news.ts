import type { EventEmitter } from "node:events";

import { Client, type ClientConfig } from "pg";
import type { Logger } from "pino";

import { logFailure } from "../log";

const CHANNEL = "account_news";
const PAUSE = { shortest: 250, longest: 30_000 };

/** SQL that tells every process of this account, once its statement has been committed. */
export const announce = (accountId: string): string =>
  `pg_notify('${CHANNEL}', ${accountId}::text)`;

/** Passes announcements on, over one connection that it keeps up. Gives the way to stop. */
export async function listenForNews(
  connection: ClientConfig,
  news: EventEmitter,
  log: Logger,
): Promise<() => Promise<void>> {
  let client: Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  async function listen(): Promise<void> {
    const own = new Client({ ...connection, keepAlive: true, keepAliveInitialDelayMillis: 30_000 });
    client = own;
    let isLost = false;
    function tryAgain(error: unknown): void {
      if (isLost || isStopped) return;
      isLost = true;
      void own.end();
      if (failures === 0) logFailure(log, "Not listening for changes, so devices lag", error);
      retry = setTimeout(listen, Math.min(PAUSE.shortest * 2 ** failures++, PAUSE.longest));
    }
    own.on("error", tryAgain).on("notification", ({ payload = "" }) => news.emit(payload));
    try {
      await own.connect();
      await own.query(`LISTEN ${CHANNEL}`);
      failures = 0;
      // Whatever was announced meanwhile is lost.
      for (const accountId of news.eventNames()) news.emit(accountId);
    } catch (error) {
      tryAgain(error);
    }
  }

  await listen();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
