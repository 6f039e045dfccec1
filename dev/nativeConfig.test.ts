import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

import { EXPO_CLI } from "./expoAccount";

// What `expo prebuild` would write. A change here is a change to docs/releasing.md too.
const { android, ios } = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI, "config", "--type", "introspect", "--json"]),
)._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges these into the app's manifest. */
const librariesPermissions = () =>
  readdirSync("node_modules")
    .flatMap((name) =>
      name.startsWith("@")
        ? readdirSync(`node_modules/${name}`).map((inner) => `${name}/${inner}`)
        : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*?:name="(.+?)"/g),
    ])
    .map(([, name]) => name);

test("Android holds only the permissions that the app uses", () => {
  const held = new Set(librariesPermissions());
  for (const { $: entry } of manifest["uses-permission"]) {
    if (entry["tools:node"] === "remove") held.delete(entry["android:name"]);
    else held.add(entry["android:name"]);
  }
  assert.deepEqual([...held].map((name) => name.replace("android.permission.", "")).sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "READ_CALENDAR",
    "READ_CONTACTS",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
});

test("iOS has only the usage texts that the app needs, in its own words", () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.includes("UsageDescription"));
  assert.deepEqual(keys.sort(), [
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSContactsUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
  for (const key of keys) assert.match(ios.infoPlist[key], /^Shutterday /);
  assert.equal(ios.infoPlist.NSLocationDefaultAccuracyReduced, true);
});

test("neither phone mirrors the app for a right-to-left language", () => {
  assert.equal(manifest.application[0].$["android:supportsRtl"], "false");
  assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false);
});
