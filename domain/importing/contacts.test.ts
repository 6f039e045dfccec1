import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importAnew, importInto } from "@/dev/testing/importing";

const card = (version, ...lines) =>
  ["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD", ""].join("\r\n");

for (const [version, ...lines] of [
  [
    "2.1",
    "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ek;M=C3=",
    "=A4rta;;;",
    "TEL;WORK;VOICE:08 1",
    "TEL;CELL:070 2",
    "EMAIL;PREF;INTERNET:m@example.com",
    "PHOTO;ENCODING=BASE64;JPEG:AAAA",
    " BB==",
    "",
    "NOTE;QUOTED-PRINTABLE:Twins, May=0D=0AMornings",
  ],
  [
    "3.0",
    "FN:Mär",
    " ta Ek",
    "item2.TEL:08 1",
    "TEL;type=IPHONE;type=pref:070 2",
    "item1.EMAIL;type=INTERNET:m@example.com",
    "NOTE:Twins\\, May\\nMornings",
  ],
  [
    "4.0",
    "fn:Märta Ek",
    "TEL;VALUE=uri:tel:08 1",
    'TEL;VALUE=uri;TYPE="voice,cell":tel:070 2',
    "EMAIL:m@example.com",
    "NOTE:Twins\\, May\\NMornings",
  ],
]) {
  test(`vCard ${version} is read`, async () =>
    assert.deepEqual((await importAnew(card(version, ...lines))).clients, [
      "Märta Ek | 070 2 | m@example.com | Twins, May\nMornings\nOther phone: 08 1",
    ]));
}

test("an address serves as a name, a stray byte stops nothing, and a garbled name is never taken", async () => {
  const { clients, said } = await importAnew(
    card("2.1", "EMAIL:a@example.com", "ORG;QUOTED-PRINTABLE:=80") +
      card("2.1", "FN;QUOTED-PRINTABLE:Zo=EB") +
      card("3.0"),
  );
  assert.deepEqual(clients, ["a@example.com | a@example.com"]);
  assert.match(said.join(), /Card 2: Its name is not.*Card 3: It has no name/);
});

test("people who share a name or a phone stay apart, and are not added twice", async () => {
  const file = [
    ["Eva", 1],
    ["Eva", 2],
    ["Jon", 2],
  ]
    .map(([name, phone]) => card("3.0", `FN:${name}`, `TEL:${phone}`))
    .join("");
  const device = await deviceWith();
  await importInto(device, file);
  assert.deepEqual((await importInto(device, file)).clients.sort(), [
    "Eva | 1",
    "Eva | 2",
    "Jon | 2",
  ]);
});

test("a fax number is not the phone while there is another", async () => {
  const { clients } = await importAnew(card("2.1", "FN:Eva", "TEL;WORK;FAX:08 1", "TEL;HOME:08 2"));
  assert.deepEqual(clients, ["Eva | 08 2 | Other phone: 08 1"]);
});
