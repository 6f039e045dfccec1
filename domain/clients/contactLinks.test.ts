import assert from "node:assert/strict";
import { test } from "node:test";

import { dialLink, directionsLink, mailLink, socialLink } from "./contactLinks";

test("what a user typed can add nothing to a link", () => {
  assert.equal(dialLink("tel", "+46 (0)70-111 22 33 ext. 12"), "tel:+46701112233");
  for (const typed of [
    "030/123 4567 / 08-123 456",
    "(030) 123\u20114567 (2nd)",
    "030.123.4567, 0701",
  ])
    assert.equal(dialLink("tel", typed), "tel:0301234567");
  assert.equal(dialLink("sms", "ask her mother"), undefined);
  assert.equal(mailLink("a@example.com?bcc=b"), "mailto:a@example.com%3Fbcc%3Db");
  assert.equal(
    directionsLink({ location: "Pier 4 & 5 #b\ud83d" }, "android"),
    "geo:0,0?q=Pier%204%20%26%205%20%23b",
  );
  assert.equal(
    directionsLink(
      { location: "Pier", coordinates: { latitude: 1.505, longitude: -2, zone: "Africa/Accra" } },
      "apple",
    ),
    "https://maps.apple.com/?daddr=1.505%2C-2",
  );
  assert.deepEqual(["@mara.lind", "tiktok.example/@mara", "javascript:alert(1)"].map(socialLink), [
    "https://www.instagram.com/mara.lind",
    "https://tiktok.example/@mara",
    undefined,
  ]);
});

test("directions go by a place's name where its coordinates could be a kilometre out", () => {
  const coordinates = { latitude: 59.33, longitude: 18.07 };
  assert.equal(directionsLink({ location: "Pier", coordinates }, "android"), "geo:0,0?q=Pier");
  assert.equal(directionsLink({ coordinates }, "android"), "geo:0,0?q=59.33%2C18.07");
});
