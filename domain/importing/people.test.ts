import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importAnew, importInto } from "@/dev/testing/importing";
import { client } from "@/dev/testing/records";

const eva = client("Eva Berg", { phone: "070-111 22 33", email: "eva@example.com" });

for (const [row, people] of [
  ["Eva Berg,+46 70 111 22 33,EVA@example.com", 1],
  ["eva berg,701112233,", 1],
  ["Eva Berg,,eva@example.com", 1],
  ["Eva Berg,,", 2],
  ["Eva Berg,0701112233,work@example.com", 1],
  ['"Berg, Eva",0701112233,', 1],
  ["Eva Berg,0739998877,eva@example.com", 2],
  ["Jon Berg,0701112233,eva@example.com", 2],
]) {
  test(`${row} is ${people === 1 ? "the client who is here" : "someone else"}`, async () => {
    const { clients } = await importInto(await deviceWith([eva]), `Name,Phone,Email\n${row}\n`);
    assert.equal(clients.length, people);
  });
}

test("exact copies in a file are one person, unless a name is all they have", async () => {
  const card = (lines) => `BEGIN:VCARD\nVERSION:3.0\n${lines}\nEND:VCARD\n`.repeat(2);
  for (const file of [
    "Name,Phone\nEva,0701\nEva,0701\nJon,\nJon,\n",
    card("FN:Eva\nTEL:0701") + card("FN:Jon"),
  ]) {
    const { clients, said } = await importAnew(file);
    assert.deepEqual(clients, ["Eva | 0701", "Jon", "Jon"]);
    assert.match(said[0], /1 repeat/);
  }
});

test("a shoot finds its client by a name that is turned round", async () => {
  const file =
    'Client,Phone,Date,Time\n"Berg, Eva",,2027-08-01,9\nBERG Eva,+46701112233,2027-08-02,9\nBerg Eva,,2027-08-03,9\n';
  const { studio } = await importInto(await deviceWith([eva]), file);
  const hers = studio.shoot.rows().filter(({ clientId }) => clientId === eva.id);
  assert.deepEqual(hers.map(({ date }) => date).sort(), ["2027-08-01", "2027-08-02"]);
});

test("a shoot whose details are not those of the one client of that name is asked about", async () => {
  const file = "Client,Phone,Date,Time\nEva Berg,0739998877,2027-08-01,9\nEva Berg,,2027-08-02,9\n";
  for (const answer of [0, 1]) {
    const { asked, studio } = await importInto(await deviceWith([eva]), file, () => answer);
    const hers = studio.shoot.rows().filter(({ clientId }) => clientId === eva.id);
    assert.deepEqual([asked.length, hers.length], [1, 2 - answer]);
  }
});

test("the preview points out a namesake, and a detail that a known client gets", async () => {
  const { cautions, filled } = await importInto(
    await deviceWith([{ ...eva, email: undefined }]),
    "Name,Phone,Email\nEva Berg,0739998877,\nEva Berg,0701112233,eva@example.com\n",
  );
  assert.match(cautions.join(), /adds another/);
  assert.deepEqual(filled, ["Fills in: e-mail"]);
});
