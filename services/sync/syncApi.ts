import type { AxiosRequestConfig } from "axios";

import { Refusal } from "@/domain/edits";
import { messageText, readMessage, readOutline, type SyncMessage } from "@/domain/sync/message";
import { isSyncReply, type Pull, type SyncReply } from "@/domain/sync/protocol";
import { isObject, parseJson } from "@/utils/json";

import type { Reply } from "./http";

const TIMEOUT = 10_000;
/** The server holds a wait for 50 seconds. */
const WAIT_TIMEOUT = 60_000;
const NO_CONTENT = 204;

export type ReceivedReply = SyncReply & Pick<SyncMessage, "bodies">;

/** A reply whose records are yet to be parsed, so that the next request need not wait for that. */
export interface Answer {
  outline: Omit<SyncReply, "changes">;
  read(): ReceivedReply;
}

export interface SyncApi {
  /** A code that was asked for with an `attemptId` works only with that id. */
  requestCode(email: string, attemptId?: string): Promise<void>;
  verify(email: string, code: string, attemptId?: string): Promise<string>;
  /** `bodies` are records as JSON. */
  sync(token: string, cursor: Pull, bodies: string[]): Promise<Answer>;
  /** Resolves with true as soon as the account has moved past this cursor, or with false after a while. */
  waitForChange(token: string, since: Pull["since"], signal: AbortSignal): Promise<boolean>;
  signOut(token: string, others: boolean): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

export class ServerFailure extends Refusal {
  constructor(
    readonly reason:
      "slow" | "unreachable" | "unauthorised" | "missing" | "limited" | "refused" | "foreign",
    message: string,
  ) {
    super(message);
  }
}

export const failedAs = (reason: ServerFailure["reason"], error: unknown): boolean =>
  error instanceof ServerFailure && error.reason === reason;

const foreignReply = (): ServerFailure =>
  new ServerFailure(
    "foreign",
    "The answer did not come from the sync server. This Wi-Fi may need a login.",
  );

function fieldIn(text: string, name: string): unknown {
  const content = parseJson(text);
  return isObject(content) ? content[name] : undefined;
}

const REASONS: Record<number, ServerFailure["reason"]> = {
  401: "unauthorised",
  404: "missing",
  429: "limited",
};

function failureFrom(response: Reply | undefined, waited: number): ServerFailure {
  // By the time, since Android reports a timeout as it does any other network error.
  if (!response && waited > TIMEOUT * 0.9)
    return new ServerFailure("slow", "The sync server took too long to answer.");
  if (!response) return new ServerFailure("unreachable", "The sync server can't be reached.");
  const said = fieldIn(response.data, "error");
  if (typeof said === "string")
    return new ServerFailure(REASONS[response.status] ?? "refused", said);
  return response.status >= 500
    ? new ServerFailure("refused", "The sync server is not working right now.")
    : foreignReply();
}

export function syncRequestText({ since, seen, pageBytes }: Pull, bodies: string[]): string {
  return messageText({ since, seen, pageBytes }, bodies);
}

function asReply(content: unknown): SyncReply {
  if (!isSyncReply(content)) throw foreignReply();
  return content;
}

export function answerIn(text: string): Answer {
  function read(): ReceivedReply {
    const { content, bodies } = readMessage(text);
    return { ...asReply(content), bodies };
  }
  return { outline: asReply(readOutline(text) ?? parseJson(text)), read };
}

export function createSyncApi(baseURL: string | undefined): SyncApi {
  async function call(
    url: string,
    token: string | null,
    request: AxiosRequestConfig,
  ): Promise<Reply> {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const started = performance.now();
    // Not part of a browser's first screen. Without the network for it, there is none for the call.
    const http = await import("./http").catch(() => undefined);
    const reply = await http?.send({ baseURL, url, timeout: TIMEOUT, headers, ...request });
    if (reply && reply.status < 300) return reply;
    throw failureFrom(reply, performance.now() - started);
  }

  async function command(...request: Parameters<typeof call>): Promise<void> {
    if ((await call(...request)).status !== NO_CONTENT) throw foreignReply();
  }

  return {
    requestCode: (email, attemptId) =>
      command("/auth/request-code", null, { data: JSON.stringify({ email, attemptId }) }),
    async verify(email, code, attemptId) {
      const request = { data: JSON.stringify({ email, code, attemptId }) };
      const { data } = await call("/auth/verify", null, request);
      const token = fieldIn(data, "token");
      if (typeof token !== "string") throw foreignReply();
      return token;
    },
    async sync(token, cursor, bodies) {
      const { data } = await call("/sync", token, { data: syncRequestText(cursor, bodies) });
      return answerIn(data);
    },
    async waitForChange(token, since, signal) {
      const request = { data: JSON.stringify({ since }), timeout: WAIT_TIMEOUT, signal };
      return fieldIn((await call("/sync/wait", token, request)).data, "changed") === true;
    },
    signOut: (token, others) =>
      command("/auth/sign-out", token, { data: JSON.stringify({ others }) }),
    deleteAccount: (token) => command("/account", token, { method: "delete" }),
  };
}
