import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Leaves out an error's other fields, where a database quotes the rows that it refused. */
export function logFailure(log: Logger, what: string, error: unknown): void {
  const { code, stack } = error as NodeJS.ErrnoException;
  log.error({ code, stack }, what);
}

/** No header, query or body is logged, so no token, code or record is. */
export function logRequests(log: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const started = performance.now();
    response.on("finish", () =>
      log.info({
        method,
        path,
        status: response.statusCode,
        ms: Math.round(performance.now() - started),
      }),
    );
    next();
  };
}
