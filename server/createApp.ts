import compression from "compression";
import express, { type ErrorRequestHandler, type Express } from "express";
import helmet from "helmet";
import type { Logger } from "pino";

import { type ApiParts, apiRoutes } from "./apiRoutes";
import { HttpError, TooOften } from "./httpError";
import { logFailure, logRequests } from "./log";
import { webApp } from "./webApp";

export interface AppParts extends ApiParts {
  log: Logger;
  /** The built web app, if this server is to serve it. */
  webFolder?: string;
  /** Express's "trust proxy". */
  trustProxy?: number | string;
}

const NOT_FOUND = new HttpError(404, "There is nothing at this address.");

/** Express's own errors quote the body that they failed on, so only their status is used. */
function refusalFor(error: { status?: number; limit?: number }): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error.status === 404) return NOT_FOUND;
  if (error.status === 413)
    return new HttpError(413, `This request can be at most ${error.limit} bytes.`);
  if (error.status && error.status < 500)
    return new HttpError(400, "The request could not be read.");
  return undefined;
}

function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = refusalFor(error);
    if (!refusal) logFailure(log, "A request failed", error);
    if (error instanceof TooOften)
      response.set("Retry-After", String(Math.ceil(error.retryInMs / 1000)));
    response
      .status(refusal?.status ?? 503)
      .json({ error: refusal?.message ?? "The server can't do that right now. Try again later." });
  };
}

export function createApp(parts: AppParts): Express {
  const app = express()
    .disable("etag")
    .set("trust proxy", parts.trustProxy ?? false);
  app.use(logRequests(parts.log), helmet(), apiRoutes(parts));
  if (parts.webFolder) app.use(compression(), webApp(parts.webFolder));
  app.use((_request, _response, next) => next(NOT_FOUND));
  return app.use(answerErrors(parts.log));
}
