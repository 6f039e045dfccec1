import { setTimeout as wait } from "node:timers/promises";

import express, { type Response, type Router } from "express";

const API_PATHS = ["/sync", "/auth", "/account"];

interface Switches {
  /** Milliseconds before each answer. */
  delay: number;
  offline: boolean;
  /** A status to answer with, `portal` for a hotel's login page, or empty. */
  refuse: string;
}

function controlPage({ delay, offline, refuse }: Switches): string {
  const options = ["", "401", "500", "503", "portal"].map(
    (value) => `<option value="${value}" ${value === refuse ? "selected" : ""}>${value || "no"}`,
  );
  return `<!doctype html><title>Shutterday's stand-in</title><form method="post">
    <p><label>Delay in ms <input name="delay" type="number" min="0" value="${delay}"></label>
    <p><label><input name="offline" type="checkbox" value="true" ${offline ? "checked" : ""}> Offline</label>
    <p><label>Refuse <select name="refuse">${options.join("")}</select></label>
    <p><button>Set</button></form>`;
}

/** Makes the API behind it slow, unreachable or refusing. They are flipped at `/switches`. */
export function switches(): Router {
  let set: Switches = { delay: 0, offline: false, refuse: "" };
  const waiting = new Set<Response>();
  return express
    .Router()
    .get("/switches", (_request, response) => response.send(controlPage(set)))
    .post("/switches", express.urlencoded(), ({ body = {} }, response) => {
      set = {
        delay: Number(body.delay) || 0,
        offline: body.offline === "true",
        refuse: body.refuse ?? "",
      };
      if (set.offline || set.refuse) waiting.forEach((held) => held.destroy());
      response.redirect(303, "/switches");
    })
    .post("/sync/wait", (_request, response, next) => {
      waiting.add(response.on("close", () => waiting.delete(response)));
      next();
    })
    .use(API_PATHS, async (request, response, next) => {
      const { delay, offline, refuse } = set;
      if (offline) return void request.socket.destroy();
      await wait(delay);
      if (refuse === "portal") response.send("<h1>Welcome! Log in to use our Wi-Fi.</h1>");
      else if (refuse) response.status(Number(refuse)).json({ error: "The server refused." });
      else next();
    });
}
