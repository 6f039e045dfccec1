import express, { type Request, type RequestHandler, type Router } from "express";

import { SYNC_LIMITS } from "@/domain/sync/protocol";

import { limitRate } from "./accountRate";
import { compressReplies } from "./compressReplies";
import { exchange } from "./exchange";
import { limitOpenCalls } from "./openCalls";
import { createSignIn, type SignInParts } from "./signIn";
import { waitForChange } from "./waiting";

export interface ApiParts extends SignInParts {
  /** Aborted when the process is to end. */
  stopping?: AbortSignal;
}

const SMALL_BODY_BYTES = 4096;

const bearerToken = (request: Request): string =>
  /^Bearer (.+)$/i.exec(request.get("authorization") ?? "")?.[1] ?? "";

export function apiRoutes(parts: ApiParts): Router {
  const { store, clock } = parts;
  const signIn = createSignIn(parts);
  const withinRate = limitRate(store);
  const withRoomFor = limitOpenCalls();
  const smallJson = express.json({ limit: SMALL_BODY_BYTES });
  // Comes before the body is read, so that a stranger can't make the server parse megabytes.
  const signedIn: RequestHandler = async (request, response, next) => {
    response.locals.session = await signIn.authenticate(bearerToken(request));
    next();
  };

  return express
    .Router()
    .post(
      "/sync",
      signedIn,
      withinRate,
      withRoomFor(SYNC_LIMITS.requestBytes),
      express.text({ type: "application/json", limit: SYNC_LIMITS.requestBytes }),
      compressReplies(),
      async ({ body = "" }, response) => {
        const { session, countBytes, inTurn } = response.locals;
        const reply = await inTurn(() => exchange(store, session, body, clock(), countBytes));
        response.type("json").send(reply);
      },
    )
    .post(
      "/sync/wait",
      signedIn,
      withinRate,
      withRoomFor(SMALL_BODY_BYTES),
      smallJson,
      waitForChange(store, parts.stopping),
    )
    .post("/auth/request-code", smallJson, async ({ body, ip = "" }, response) => {
      await signIn.requestCode(body?.email, { ip, attemptId: body?.attemptId });
      response.sendStatus(204);
    })
    .post("/auth/verify", smallJson, async ({ body, ip = "" }, response) => {
      const caller = { ip, attemptId: body?.attemptId };
      response.json({ token: await signIn.verify(body?.email, body?.code, caller) });
    })
    .post("/auth/sign-out", signedIn, smallJson, async ({ body }, response) => {
      const { session } = response.locals;
      await (body?.others === true ? store.endOtherSessions(session) : store.endSession(session));
      response.sendStatus(204);
    })
    .delete("/account", signedIn, async (_request, response) => {
      await store.deleteAccount(response.locals.session.accountId);
      response.sendStatus(204);
    })
    .get("/health", async (_request, response) => {
      await store.ping();
      response.json({ status: "ok" });
    });
}
