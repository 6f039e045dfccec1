import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, formats, person, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { deleteClient } from "../clients/clientEdits";
import { findClients } from "../clients/clientList";
import { foundInClient, searchClients } from "../clients/clientSearch";
import { mergeClients } from "../clients/mergeClients";
import { remove, update } from "../edits";
import { tally } from "../importing/tally";
import { launchRecordsOf } from "../launchRecords";
import { foundInShoot, shootsMatching } from "../shoots/shootSearch";
import { studioOfOnly } from "../studio";
import { recentlyDeleted, restoreDeleted } from "../trash";
import { peopleOf, peopleOfClient } from "./people";
import { peopleInWords } from "./peopleInWords";
import { copyPeople, savePerson } from "./personEdits";
import { personFormSchema, personToForm } from "./personForm";
import { earlierPeople } from "./personSearch";
import { rolesOffered } from "./roles";

const [ines, mara] = [client("Ines Duarte", { phone: "070-999 88 77" }), client("Mara Lind")];
const [wedding, marasWedding] = [ines, mara].map((who) => shoot(who, { typeId: "type-wedding" }));
const portrait = shoot(ines, { date: "2028-01-10" });
const SHOOTS = [wedding, portrait, marasWedding];
const theo = person(ines, "Théo", { role: "Child", birthday: "2027-06-02" });
const rui = person(ines, "Rui", { role: "Partner", phone: "+46 70 111 22 33" });
const nora = person(wedding, "Nora Quist", { role: "Planner", phone: "073-444 55 66" });
const STUDIO = [ines, mara, ...SHOOTS, theo, rui, nora];
const studio = studioOf(...STUDIO);

const names = (people) => people.map(({ name }) => name);
const at = (device, { id }) => names(peopleOf(device.studio(), device.studio().shoot.get(id)));
const taskAt = (shoot, opened) => ({ clientId: shoot.clientId, shoot, opened });
const typed = (fields, opened) => ({ ...personToForm(opened, formats), ...fields });

test("a shoot sums up its own people and its client's, with each child's age that day", () => {
  const withDj = studioOf(
    ...STUDIO,
    person(wedding, "Sam", { role: "DJ" }),
    person(wedding, "Vera"),
  );
  assert.deepEqual(
    SHOOTS.map((each) => peopleInWords(peopleOf(withDj, each), each.date)),
    ["Partner, Théo (10 days old), planner, DJ, Vera", "Partner, Théo (7 months old)", ""],
  );
  assert.equal(tally(["person", "person", "client"]), "2 people and 1 client");
});

test("someone with both owners is the client's, and is listed once", () => {
  const both = person(mara, "Jon", { shootId: marasWedding.id });
  assert.deepEqual(peopleOf(studioOf(...STUDIO, both), marasWedding), [both]);
});

test("the launch cache holds everyone at a shoot that it shows", () => {
  const cache = studioOfOnly(launchRecordsOf(studio, TODAY, TODAY));
  assert.deepEqual(peopleOf(cache, wedding), [rui, theo, nora]);
});

test("the role says whose a new person is, until the user does", async () => {
  const device = await deviceWith([mara, marasWedding]);
  for (const fields of [
    { name: "Ada", role: "daughter" },
    { name: "Bo", role: "Florist" },
    { name: "Cy", role: "Child", owner: "shoot" },
    { name: "Di", role: "Nanny", owner: "client" },
  ])
    await device.apply(savePerson(taskAt(marasWedding), typed(fields)));
  assert.deepEqual(names(peopleOfClient(device.studio(), mara.id)), ["Ada", "Di"]);
  assert.deepEqual(at(device, marasWedding), ["Ada", "Di", "Bo", "Cy"]);
});

test("a person moves from a shoot to its client, and a save keeps what came meanwhile", async () => {
  const device = await deviceWith(STUDIO);
  await device.apply(() => [update(nora, { phone: "112" })]);
  await device.apply(savePerson(taskAt(wedding, nora), typed({ owner: "client" }, nora)));
  const { clientId, shootId, phone } = device.studio().person.get(nora.id);
  assert.deepEqual([clientId, shootId, phone], [ines.id, undefined, "112"]);
});

test("a due date is a birthday, but one years ahead is a slip", () => {
  const check = (birthday) => personFormSchema(TODAY).validateSync(typed({ name: "A", birthday }));
  for (const birthday of ["", "4 March", "4 March 2028"]) assert.ok(check(birthday));
  assert.throws(() => check("4 March 2072"), /Check the year/);
  assert.throws(() => check("3/4"), /month as a word/);
});

test("a shoot that gets another client keeps only its own people", async () => {
  const device = await deviceWith([...STUDIO, person(mara, "Jon")]);
  await device.apply(() => [update(wedding, { clientId: mara.id })]);
  assert.deepEqual(at(device, wedding), ["Jon", "Nora Quist"]);
});

test("a duplicate gets the shoot's people if it is for the same client", async () => {
  const device = await deviceWith(STUDIO);
  for (const { id, clientId } of [portrait, marasWedding])
    await device.apply(copyPeople(wedding.id, id, clientId));
  const everyone = ["Rui", "Théo", "Nora Quist"];
  assert.deepEqual(
    SHOOTS.map((each) => at(device, each)),
    [everyone, everyone, []],
  );
});

test("people go and return with either owner, and can be restored while it is there", async () => {
  const device = await deviceWith(STUDIO);
  const restorable = () => new Set(recentlyDeleted(device.studio()).map(({ id }) => id));
  await device.apply(() => [remove(rui), remove(nora)]);
  assert.deepEqual(restorable(), new Set([rui.id, nora.id]));
  await device.apply(deleteClient(ines, { withShoots: false }));
  assert.deepEqual([at(device, wedding), restorable()], [[], new Set([ines.id, nora.id])]);
  await device.apply(restoreDeleted(device.studio().trash.get(ines.id)));
  await device.apply(() => [remove(wedding)]);
  assert.deepEqual([at(device, portrait), restorable()], [["Théo"], new Set([rui.id, wedding.id])]);
});

test("merged clients pool their people, with nobody twice, and Undo parts them", async () => {
  const gone = person(mara, "Gone", { deleted: true });
  const device = await deviceWith([
    ...STUDIO,
    gone,
    person(mara, "rui", { phone: "070-111 22 33", birthday: "--03-04" }),
    person(mara, "Theo", { role: "Father" }),
  ]);
  const undo = await device.apply(mergeClients(ines.id, mara.id));
  assert.deepEqual(at(device, portrait), ["Rui", "Theo", "Théo"]);
  assert.equal(device.studio().person.get(rui.id).birthday, "--03-04");
  assert.ok(names(recentlyDeleted(device.studio())).includes("Gone"));
  await device.apply(restoreDeleted(gone));
  assert.equal(device.studio().person.get(gone.id).clientId, ines.id);
  await device.apply(undo);
  assert.deepEqual(at(device, marasWedding), ["rui", "Theo"]);
});

for (const [query, shoots, by] of [
  ["theo", [wedding, portrait], "Théo · Child"],
  ["duarte rui", [wedding, portrait], "Rui · Partner"],
  ["070-111 22 33", [wedding, portrait], "Rui · Partner"],
  ["quist", [wedding], "Nora Quist · Planner"],
  ["+46734445566", [wedding], "Nora Quist · Planner"],
  ["999 88", [wedding, portrait], undefined],
  ["ines", [wedding, portrait], undefined],
  ["rui quist", [], undefined],
  ["44", [], undefined],
]) {
  test(`"${query}" finds ${shoots.length} of the shoots, and their client`, () => {
    assert.deepEqual(shootsMatching(studio, SHOOTS, query), shoots);
    assert.deepEqual(searchClients(studio, query), shoots.length > 0 ? [ines] : []);
    assert.deepEqual(
      [foundInShoot(studio, wedding, query), foundInClient(studio, ines, query)],
      [by, by],
    );
  });
}

test("choosing whom to book offers no client for their planner's name", () => {
  assert.deepEqual(findClients(studio, "Nora Quist"), []);
});

test("people from before are offered once each, unless they are here or their owner is gone", () => {
  const [earlier, deleted] = [
    shoot(ines, { typeId: "type-wedding" }),
    shoot(ines, { deleted: true }),
  ];
  const more = studioOf(
    ...STUDIO,
    earlier,
    deleted,
    person(earlier, "Vera"),
    person(earlier, "Sam", { role: "Best man" }),
    person(earlier, "Nora Quist", { phone: "+46 73 444 55 66" }),
    person(deleted, "Norbert"),
  );
  const offered = (where, name) => names(earlierPeople(more, taskAt(where), { name }));
  assert.deepEqual(offered(marasWedding, ""), ["Nora Quist", "Vera"]);
  assert.deepEqual(offered(marasWedding, "nor"), ["Nora Quist"]);
  assert.deepEqual(offered(marasWedding, "rui"), ["Rui"]);
  assert.deepEqual([offered(wedding, ""), offered(portrait, "")], [["Vera"], []]);
});

test("roles suit the shoot, and typing finds the user's own", () => {
  const more = studioOf(...STUDIO, person(wedding, "Bo", { role: "Drone pilot" }));
  assert.equal(rolesOffered(more, wedding, "")[0], "Planner");
  assert.equal(rolesOffered(more, undefined, "")[0], "Partner");
  assert.deepEqual(rolesOffered(more, portrait, "pi"), ["Drone pilot"]);
  assert.deepEqual(rolesOffered(more, portrait, "plan"), ["Planner"]);
});
