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

test("two cards of one name and number are one client, with the details of both", async () => {
  const file =
    card("3.0", "FN:Eva Ek", "TEL:070-111 22 33", "EMAIL:eva@example.com", "NOTE:Has a dog") +
    card("3.0", "FN:Ek\\, Eva", "TEL:+46701112233", "EMAIL:ek@example.org", "BDAY:--0304");
  const device = await deviceWith();
  await importInto(device, file);
  const { clients, studio } = await importInto(device, file);
  assert.deepEqual(clients, [
    "Eva Ek | 070-111 22 33 | eva@example.com | Has a dog\nOther e-mail: ek@example.org",
  ]);
  assert.equal(studio.client.rows()[0].birthday, "--03-04");
});

test("a group is no client, and an address is no name for someone who has one", async () => {
  const { clients, said } = await importAnew(
    card("3.0", "FN:Family", "X-ADDRESSBOOKSERVER-KIND:group") +
      card("4.0", "KIND:group", "FN:Vendors") +
      card("3.0", "N:Ek;Eva", "FN:e@example.com", "EMAIL:e@example.com", "TEL:\u202d0701\u202c"),
  );
  assert.deepEqual(clients, ["Eva Ek | 0701 | e@example.com"]);
  assert.match(said.join(), /2 cards that name a group/);
});

for (const [lines, expected] of [
  ["BDAY;X-APPLE-OMIT-YEAR=1604:1604-05-09", { birthday: "--05-09" }],
  [
    "ADR:;;Pier 4;Bristol;;BS1 4RN;\nADR:;;Mill Lane;Bath;;;",
    { address: "Pier 4\nBristol\nBS1 4RN", notes: "Address: Mill Lane, Bath" },
  ],
  ["BDAY;value=date:19880509", { birthday: "1988-05-09" }],
  ["BDAY;VALUE=text:in spring", { notes: "Birthday: in spring" }],
  ["X-SOCIALPROFILE;type=instagram;x-user=eva.ek:", { social: "@eva.ek" }],
  [
    "URL:https\\://instagram.com/eva\nURL:https://example.com",
    { social: "https://instagram.com/eva" },
  ],
  [
    "SOCIALPROFILE:https://example.com/eva\nX-SOCIALPROFILE;type=Instagram:x-apple:eva",
    { social: "@eva", notes: "Other handle: https://example.com/eva" },
  ],
]) {
  test(`${lines.split("\n")[0]} is kept`, async () => {
    const { studio } = await importAnew(card("3.0", "FN:Eva", lines));
    const [{ social, birthday, address, notes }] = studio.client.rows();
    assert.deepEqual(JSON.parse(JSON.stringify({ social, birthday, address, notes })), expected);
  });
}

test("a card with thousands of numbers and a huge logo is still a client", async () => {
  const numbers = Array.from({ length: 30_000 }, (_, at) => `TEL:${1000 + at}`).join("\n");
  const logo = `LOGO:${"AAAA\n ".repeat(200_000)}`;
  const { clients, said } = await importAnew(card("3.0", "FN:Eva", logo, numbers));
  assert.match(clients.join(), /^Eva \| 1000 \| Other phone: 1001\n.*1049$/s);
  assert.match(said.join(), /first 50 numbers/);
});
