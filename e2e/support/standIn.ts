import { resolve } from "node:path";

import { pino } from "pino";

import { createMemoryStore } from "@/dev/standIn/memoryStore";
import { createStandIn, TEST_LOGIN } from "@/dev/standIn/standIn";
import { listen } from "@/dev/testing/http";

import { test as base } from "./app";

export const standInServing = (webFolder, codes = new Map()) =>
  createStandIn({
    store: createMemoryStore(),
    mailer: { sendCode: async (email, code) => codes.set(email, code) },
    clock: Date.now,
    log: pino({ enabled: false }),
    webFolder,
  });

/** With a server of its own, whose test login holds the sample studio. */
export const test = base.extend({
  standIn: async ({ signedInDevice }, provide) => {
    const codes = new Map();
    const { url, close } = await listen(await standInServing(resolve("dist/web"), codes));
    const flip = (switches = {}) =>
      fetch(`${url}/switches`, { method: "POST", body: new URLSearchParams(switches) });
    await provide({ url, codes, flip, device: () => signedInDevice(url, codes, TEST_LOGIN) });
    close();
  },
});
