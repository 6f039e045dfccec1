import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";

import { offlineSetting } from "./expoAccount";

const home = mkdtempSync(join(tmpdir(), "shutterday-home-"));
const env = { HOME: home, USERPROFILE: home };
after(() => rmSync(home, { recursive: true }));

/** A stand-in for Expo's command line. */
function cliThat(script) {
  const cli = join(home, "cli.cjs");
  writeFileSync(cli, script);
  return cli;
}

// Like Expo's, it knows of no account while it is offline.
const SIGNED_IN = `process.exit(process.argv[2] === "whoami" && process.env.EXPO_OFFLINE === "0" ? 0 : 1)`;

test("with no account, Expo's own command line leaves the bundler offline", async () => {
  assert.equal(await offlineSetting(env), "1");
});

test("a developer who is signed in goes online, unless they ask not to", async () => {
  const cli = cliThat(SIGNED_IN);
  assert.equal(await offlineSetting(env, { cli }), "0");
  assert.equal(await offlineSetting({ ...env, EXPO_OFFLINE: "1" }, { cli }), "1");
});

test("a network that fails, or never answers, leaves the bundler offline", async () => {
  assert.equal(await offlineSetting(env, { cli: cliThat(`throw new Error("ENOTFOUND")`) }), "1");
  const waitsForEver = cliThat(
    `process.on("SIGTERM", () => process.exit(0)); setInterval(() => {}, 1000)`,
  );
  assert.equal(await offlineSetting(env, { cli: waitsForEver, timeout: 500 }), "1");
});
