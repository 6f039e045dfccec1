import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { anyDay, anyStudio } from "@/dev/testing/arbitraries";
import { deviceWith } from "@/dev/testing/device";
import { importAnew, importInto } from "@/dev/testing/importing";
import { client, formats, payment, record, SEEDED, shoot, studioOf } from "@/dev/testing/records";

import { remove, update } from "../edits";
import { createFormats } from "../formats";
import { miniDayOf } from "../miniDays/miniDays";
import { balanceOf, paymentsOf } from "../payments/balance";
import { balanceDueOn } from "../payments/due";
import { SHOOT_STATUSES } from "../records";
import { shootsOfClient } from "../shoots/shootList";
import { typeOf } from "../shoots/shootTypes";
import { clockAtMinute } from "../time";
import { bookingKeyOf } from "./rowKeys";
import { clientsCsv, shootsCsv } from "./spreadsheets";

const AWKWARD = [...`"',;:|=+-@()\t 　é٣`, "Eva", "0701", "Total", " by ", "paid", "1,5", "📷"];
const textOf = (...more) =>
  fc
    .string({ unit: fc.constantFrom(...AWKWARD, ...more), maxLength: 5 })
    .map((text) => text.trim())
    .filter(Boolean);
const [line, prose] = [textOf(), textOf("\n")];
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const maybeOneOf = (...values) => maybe(fc.constantFrom(...values));
const few = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength });
const amount = fc.integer({ min: 1, max: 300_000 }).map((hundredths) => hundredths / 100);
const newborn = record("shootType", { name: "Newborn; 0-2" });

const anySlots = fc
  .tuple(
    fc.uniqueArray(fc.nat(47), { minLength: 1, maxLength: 4 }),
    few(line, 2),
    fc.constantFrom(20, 30),
  )
  .map(([halfHours, labels, minutes]) =>
    halfHours
      .toSorted((a, b) => a - b)
      .map((at, order) => ({
        id: `slot-${order}`,
        order,
        start: clockAtMinute(at * 30),
        end: clockAtMinute(at * 30 + minutes),
        endsNextDay: (at === 47 && minutes === 30) || undefined,
        label: labels[order],
      })),
  );

const booking = (more) =>
  fc
    .record({
      typeId: fc.constantFrom("type-wedding", "type-other", newborn.id),
      date: fc.oneof(anyDay, fc.constant("2027-09-04")),
      slots: anySlots,
      location: maybe(line),
      coordinates: maybeOneOf(
        { latitude: -33.85, longitude: 151.2 },
        { latitude: 65.85, longitude: 24.15, zone: "Europe/Helsinki" },
      ),
      travelMinutes: fc.nat(200),
      price: fc.oneof(amount, fc.constant(0)),
      deposit: amount,
      ...more,
    })
    .map((fields) => ({ ...fields, deposit: Math.min(fields.deposit, fields.price) }));

const anyClient = fc.record({
  name: fc.oneof(line, fc.constantFrom("Eva Berg", "eva  berg")),
  phone: maybeOneOf("+46 70 111 22 33", "0701", "٠٧٧"),
  email: maybeOneOf("eva@example.com", "Eva@example,com"),
  social: maybe(line),
  address: maybe(prose),
  taxNumber: maybe(line),
  notes: maybe(prose),
});
const anyMiniDay = booking({
  title: fc.oneof(line, fc.constantFrom("Minis", "Minis", "Minis (2)")),
});
const anyShoot = booking({
  owner: fc.nat(4),
  day: fc.nat(4),
  status: fc.constantFrom(...SHOOT_STATUSES),
  dueDays: maybeOneOf(-14, 30),
  turnaroundDays: maybe(fc.nat(60)),
  deliveredOn: maybe(anyDay),
  galleryUrl: maybeOneOf("https://example.com/a?b=1,2"),
  notes: maybe(prose),
  payments: few(
    fc.record({
      amount: fc.oneof(
        amount,
        amount,
        amount.map((paid) => -paid),
      ),
      date: fc.oneof(anyDay, fc.constant("2027-03-01")),
      method: maybe(line),
      note: maybe(line),
    }),
    3,
  ),
});

const anyRecords = fc
  .tuple(few(anyClient, 6), few(anyMiniDay, 4), few(anyShoot, 8))
  .map(([people, miniDays, shoots]) => {
    const clients = people.map((fields) => record("client", fields));
    const days = miniDays.map((fields) => record("miniDay", fields));
    const booked = shoots.flatMap(({ owner, day, payments, ...fields }) => {
      // A completed family may have been shot before its day moved.
      const stayed = fields.status === "completed" && fields.date !== days[day]?.date;
      const miniSlot = days[day] && {
        miniDayId: days[day].id,
        ...(stayed ? { miniDate: fields.date } : { date: days[day].date }),
      };
      const made = shoot(clients[owner] ?? { id: "deleted" }, { ...fields, ...miniSlot });
      return [made, ...payments.map((each) => payment(made, each.amount, each))];
    });
    return [newborn, ...clients, ...days, ...booked];
  });

const BOOKKEEPING =
  /^(id|\w+Id|updatedAt|createdAt|dueNotBefore|importKey|alikeBefore|imported|phoneNormalized)$/;
const fieldsOf = (item) =>
  Object.entries(item)
    .filter(([name, value]) => value !== undefined && !BOOKKEEPING.test(name))
    .sort(([a], [b]) => (a < b ? -1 : 1));

/** Everything but ids and stamps, with each link replaced by what it points to. */
function contentOf(studio) {
  const all = (items, describe) => items.map((item) => JSON.stringify(describe(item))).sort();
  const ofBooking = (each) =>
    each && fieldsOf({ ...each, type: typeOf(studio, each).name, slots: each.slots.map(fieldsOf) });
  const ofShoot = (each) => [
    ofBooking(each),
    balanceDueOn(each),
    ofBooking(miniDayOf(studio, each)),
    paymentsOf(studio, each.id).map(fieldsOf),
  ];
  const clients = studio.client.rows();
  return {
    clients: all(clients, fieldsOf),
    bookings: {
      days: all(studio.miniDay.rows(), ofBooking),
      shoots: all(studio.shoot.rows(), ofShoot),
      owners: all(
        clients.filter(({ id }) => shootsOfClient(studio, id).length > 0),
        (owner) => [fieldsOf(owner), all(shootsOfClient(studio, owner.id), ofShoot)],
      ),
    },
  };
}

test("any studio's clients and shoots import back unchanged, in either order, and only once", async () => {
  const anyFormats = fc.constantFrom(
    formats,
    createFormats({ languageTag: "de-DE", currencySymbol: "£" }),
  );
  await fc.assert(
    fc.asyncProperty(anyRecords, anyFormats, async (records, local) => {
      const studio = studioOf(...records);
      const original = contentOf(studio);
      const files = {
        clients: await clientsCsv(studio, local),
        bookings: await shootsCsv(studio, local),
      };
      for (const [held, ...order] of [
        [[], "clients", "bookings"],
        [[], "bookings", "clients"],
        [records, "bookings", "clients"],
      ]) {
        const device = await deviceWith(held);
        for (const part of [...order, ...order]) {
          const { asked, said } = await importInto(device, files[part]);
          assert.deepEqual([asked, said], [[], []]);
          assert.deepEqual(contentOf(device.studio())[part], original[part]);
        }
        assert.deepEqual(contentOf(device.studio()), original);
      }
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test("shoots with tax, extras and refunds come back with their totals, and add nothing at home", async () => {
  // A total has its tax in it already, whatever the importing studio charges.
  const tax = record("settings", {
    id: "settings-tax",
    tax: { name: "GST", rate: 10, added: true },
  });
  const figuresOf = (studio) =>
    studio.shoot
      .rows()
      .map((each) => {
        const { total, deposit, paidAmount, status } = balanceOf(studio, each);
        return [bookingKeyOf(each), total, deposit, paidAmount, status].join();
      })
      .sort();
  await fc.assert(
    fc.asyncProperty(anyStudio, async (records) => {
      const [home, other] = [await deviceWith(records), await deviceWith([tax])];
      const [file, before] = [await shootsCsv(home.studio(), formats), await home.everything()];
      assert.deepEqual(figuresOf((await importInto(other, file)).studio), figuresOf(home.studio()));
      await importInto(home, file);
      assert.deepEqual(await home.everything(), before);
    }),
    { ...SEEDED, numRuns: 10 },
  );
});

const evas = [client("Eva Berg"), client("Eva Berg")];
const theirShoots = evas.map((eva, at) => shoot(eva, { price: 100 + at }));
const namesakes = [
  ...evas,
  ...theirShoots,
  payment(theirShoots[0], 40, { date: "2027-01-05", method: "Card" }),
];
const exported = async (studio = studioOf(...namesakes)) =>
  (await shootsCsv(studio, formats)).join("");
const pricesByClient = ({ studio }) =>
  studio.client
    .rows()
    .map(({ id, name }) => `${name}: ${shootsOfClient(studio, id).map(({ price }) => price)}`)
    .sort();
const APART = ["Eva Berg: 100", "Eva Berg: 101"];

test("a file that has been through another device knows a client who was renamed meanwhile", async () => {
  const passedOn = await exported((await importAnew(await exported())).studio);
  const device = await deviceWith(namesakes);
  await device.apply(() => [update(evas[1], { name: "Eva Lind" })]);
  assert.deepEqual(pricesByClient(await importInto(device, passedOn)), [
    "Eva Berg: 100",
    "Eva Lind: 101",
  ]);
});

test("a deleted client comes back as herself, and not as her namesake", async () => {
  for (const at of [0, 1]) {
    const device = await deviceWith(namesakes);
    await device.apply(() => [remove(evas[at]), remove(theirShoots[at])]);
    assert.deepEqual(pricesByClient(await importInto(device, await exported())), APART);
  }
});

test("shoots that were kept when their client was deleted are not added again", async () => {
  const device = await deviceWith(namesakes);
  await device.apply(() => [remove(evas[0])]);
  assert.equal((await importInto(device, await exported())).shoots.length, 2);
});

test("which of a file's namesakes was typed in here is asked", async () => {
  let turn = 0;
  const result = await importInto(
    await deviceWith([client("Eva Berg")]),
    await exported(),
    () => turn++,
  );
  assert.deepEqual([pricesByClient(result), result.asked.length], [APART, 2]);
});

test("a row that was copied and given another name is about someone else", async () => {
  const file = await exported();
  const copy = file
    .split("\r\n")
    .find((row) => row.includes(",100,"))
    .replace("Eva Berg", "Jon Ek");
  assert.deepEqual(pricesByClient(await importAnew(file + copy)), [...APART, "Jon Ek: 100"]);
});

test("a shoot or a mini-session day that has moved is known by its key, here and on another device", async () => {
  const day = { ...theirShoots[1], kind: "miniDay", id: "minis", title: "Minis" };
  const [here, other] = [await deviceWith([...namesakes, day]), await deviceWith()];
  const before = await exported(here.studio());
  await importInto(other, before);
  await here.apply(() => [theirShoots[0], day].map((each) => update(each, { date: "2027-09-09" })));
  for (const { studio } of [
    await importInto(here, before),
    await importInto(other, await exported(here.studio())),
  ])
    assert.deepEqual(
      [studio.shoot, studio.miniDay, studio.payment].map((kind) => kind.rows().length),
      [2, 1, 1],
    );
});

test("a row that was copied and given another date is a new shoot, even above its original", async () => {
  const [header, ...rows] = (await exported()).split("\r\n");
  const file = [header, rows[0].replace("2027-06-12", "2027-09-09"), ...rows].join("\r\n");
  const device = await deviceWith(namesakes);
  await importInto(device, file);
  assert.deepEqual(
    (await importInto(device, file)).shoots.map((each) => each.slice(0, 10)),
    ["2027-06-12", "2027-06-12", "2027-09-09"],
  );
});

test("where Paid was changed in the spreadsheet, more is one further payment, and less is asked about", async () => {
  const withPaid = async (paid) =>
    importAnew((await exported()).replace(",100,0,40,", `,100,0,${paid},`));
  assert.deepEqual(
    (await withPaid(100)).studio.payment.rows().map(({ date, amount }) => `${date} ${amount}`),
    ["2027-01-05 40", "2027-06-12 60"],
  );
  assert.match((await withPaid(10)).asked[0], /disagree on what was paid/);
});

test("a payment history in other words goes to the notes, and the sum is kept", async () => {
  const { studio, said } = await importAnew(
    "Client,Date,Start,Price,Paid,Payment history\nEva,2027-08-01,9,100,40,40 in May\n",
  );
  assert.deepEqual(
    [studio.shoot.rows()[0].notes, studio.payment.rows()[0].amount],
    ["Payment history: 40 in May", 40],
  );
  assert.match(said[0], /kept in its notes: Payment history/);
});

test("a mini-session day with no row of its own gets the slots that were booked", async () => {
  const { studio } = await importAnew(
    "Client,Date,Time,Mini-session day\nJon,2027-08-01,10-11,Minis\nEva,2027-08-01,9-10,Minis\n",
  );
  assert.deepEqual(
    studio.miniDay.rows().map(({ title, slots }) => `${title} ${slots.map(({ start }) => start)}`),
    ["Minis 09:00,10:00"],
  );
});
