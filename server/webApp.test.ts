import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { brotliCompressSync } from "node:zlib";

import express from "express";

import { listen } from "@/dev/testing/http";

import { webApp } from "./webApp";

async function startSite(context, built = {}) {
  const folder = mkdtempSync(join(tmpdir(), "shutterday-web-"));
  mkdirSync(join(folder, "_expo"));
  for (const [name, content] of Object.entries(built)) deploy(name, content);
  const { url, close } = await listen(express().set("env", "test").use(webApp(folder)));
  context.after(() => {
    close();
    rmSync(folder, { recursive: true });
  });
  /** As a reproducible build does, it gives every version the same date. */
  function deploy(name, text) {
    writeFileSync(join(folder, name), text);
    utimesSync(join(folder, name), 1, 1);
  }
  return { url, deploy };
}

for (const [path, name] of [
  ["/service-worker.js", "service-worker.js"],
  ["/", "index.html"],
  ["/shoots/new", "index.html"],
]) {
  test(`a browser sees a new ${path} that has the size and date of the last`, async (context) => {
    const { url, deploy } = await startSite(context);
    deploy(name, "version 1");
    const { headers } = await fetch(url + path);
    assert.equal(headers.get("cache-control"), "no-cache");

    deploy(name, "version 2");
    const again = await fetch(url + path, {
      cache: "no-cache",
      headers: {
        "if-none-match": headers.get("etag") ?? "",
        "if-modified-since": headers.get("last-modified") ?? "",
      },
    });
    assert.equal(await again.text(), "version 2");
  });
}

test("a script is kept for good, and another version's is never answered with the page", async (context) => {
  const { url, deploy } = await startSite(context);
  deploy("index.html", "The page");
  deploy("_expo/ours.js", "The script");
  assert.match((await fetch(`${url}/_expo/ours.js`)).headers.get("cache-control"), /immutable/);
  const missing = await fetch(`${url}/_expo/newer.js`);
  assert.deepEqual([missing.status, missing.headers.get("cache-control")], [404, null]);
});

test("a script's compressed copy goes only to a browser that can read it", async (context) => {
  const { url } = await startSite(context, {
    "_expo/ours.js": "The script",
    "_expo/ours.js.br": brotliCompressSync("The script"),
  });
  for (const [accepted, sent] of [
    ["gzip, br", "br"],
    ["gzip", null],
  ]) {
    const reply = await fetch(`${url}/_expo/ours.js`, { headers: { "accept-encoding": accepted } });
    assert.equal(reply.headers.get("content-encoding"), sent);
    assert.match(reply.headers.get("content-type"), /javascript; charset=utf-8/i);
    assert.equal(await reply.text(), "The script");
  }
});
