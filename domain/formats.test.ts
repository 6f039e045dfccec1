import assert from "node:assert/strict";
import { test } from "node:test";

import { createFormats } from "./formats";

for (const [languageTag, currencySymbol, uses24Hours, expected] of [
  ["en-US", "$", false, "$1,200.50 | Saturday, June 12, 2027 | 12:05 AM"],
  ["en-GB", "CHF", true, "CHF 1,200.50 | Saturday 12 June 2027 | 00:05"],
  ["sv-SE-u-fw-mon", "kr", true, "1 200,50 kr | Saturday 12 June 2027 | 00:05"],
  ["de-DE", "€", true, "1.200,50 € | Saturday 12 June 2027 | 00:05"],
]) {
  test(`money, dates and times follow ${languageTag}`, () => {
    const { money, fullDay, time } = createFormats({ languageTag, currencySymbol, uses24Hours });
    const shown = [money(120050), fullDay("2027-06-12"), time("00:05")].join(" | ");
    assert.equal(shown.replace(/\s/g, " "), expected);
  });
}
