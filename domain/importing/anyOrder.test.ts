import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { deviceWith } from "@/dev/testing/device";
import { importInto } from "@/dev/testing/importing";
import { SEEDED, TODAY } from "@/dev/testing/records";
import { Device, syncInTurn, World } from "@/dev/testing/world";

import { clientNameOf } from "../clients/clientList";
import { balanceOf } from "../payments/balance";
import { typeOf } from "../shoots/shootTypes";

const NAMES = ["Eva Berg", "Åsa Nyström", "Jon O'Neil", "Noor Aziz"];
const TITLES = [
  ({ name }) => name,
  ({ name, type }) => `${type}: ${name}`,
  ({ name, type }) => `${type} with ${name}`,
];
const FILES = ["contacts", "table", "calendar"];
const ORDERS = FILES.flatMap((first) => {
  const rest = FILES.filter((file) => file !== first);
  return [
    [first, ...rest],
    [first, ...rest.toReversed()],
  ];
});

const phoneOf = (name) => `070111220${NAMES.indexOf(name)}`;
const emailOf = (name) => `client${NAMES.indexOf(name)}@example.com`;

const anyShoots = fc.uniqueArray(
  fc.record({
    name: fc.constantFrom(...NAMES),
    date: fc.constantFrom("2027-03-06", "2027-08-07", "2027-08-14"),
    start: fc.constantFrom("09:00", "10:00", "14:30"),
    end: fc.constantFrom("15:30", "17:00"),
    type: fc.constantFrom("Wedding", "Portrait"),
    status: fc.constantFrom("", "confirmed", "cancelled"),
    price: fc.constantFrom(249.5, 2400),
    deposit: fc.constantFrom(0, 100),
    paid: fc.constantFrom(0, 100, 249.5),
    // How the files tell of it.
    title: fc.nat(TITLES.length - 1),
    rowHas: fc.subarray(["start", "end", "phone", "email"]),
  }),
  { minLength: 1, maxLength: 6, selector: ({ name, date }) => name + date },
);

function filesOf(shoots) {
  const rows = shoots.map(
    ({ name, date, start, end, type, status, price, deposit, paid, rowHas }) => {
      const cell = (value, ...columns) =>
        columns.every((column) => rowHas.includes(column)) ? value : "";
      const details = [cell(phoneOf(name), "phone"), cell(emailOf(name), "email")];
      return [
        name,
        ...details,
        date,
        cell(start, "start"),
        cell(end, "start", "end"),
        type,
        status,
        price,
        deposit,
        paid,
      ];
    },
  );
  const events = shoots.map((shoot, at) => {
    const moment = (time) => `${shoot.date}T${time}00`.replace(/[-:]/g, "");
    const times = `DTSTART:${moment(shoot.start)}\nDTEND:${moment(shoot.end)}`;
    return `BEGIN:VEVENT\nUID:event-${at}\nSUMMARY:${TITLES[shoot.title](shoot)}\nLOCATION:Mill\n${times}\nEND:VEVENT\n`;
  });
  return {
    contacts: NAMES.map(
      (name) =>
        `BEGIN:VCARD\nVERSION:3.0\nFN:${name}\nTEL:${phoneOf(name)}\nEMAIL:${emailOf(name)}\nEND:VCARD\n`,
    ),
    table: ["Client,Phone,Email,Date,Start,End,Type,Status,Price,Deposit,Paid", ...rows].join("\n"),
    calendar: `BEGIN:VCALENDAR\n${events.join("")}END:VCALENDAR`,
  };
}

const lines = (rows) => rows.map((row) => row.join(" | ")).sort();

const expected = (shoots) => ({
  clients: lines(NAMES.map((name) => [name, phoneOf(name), emailOf(name)])),
  shoots: lines(
    shoots.map(({ name, date, start, end, type, status, price, deposit, paid }) => [
      [name, type, "Mill", date, start, end],
      status || (date < TODAY ? "completed" : "planned"),
      [price, deposit, paid],
    ]),
  ),
});

const contentOf = (studio) => ({
  clients: lines(studio.client.rows().map(({ name, phone, email }) => [name, phone, email])),
  shoots: lines(
    studio.shoot.rows().map((shoot) => {
      const { location, date, slots, status, price, deposit } = shoot;
      const names = [clientNameOf(studio, shoot), typeOf(studio, shoot).name];
      return [
        [...names, location, date, slots.map(({ start, end }) => [start, end])],
        status,
        [price, deposit, balanceOf(studio, shoot).paidAmount / 100],
      ];
    }),
  ),
});

test("a studio's contacts, table and calendar give that studio in every order, and only once", async () => {
  await fc.assert(
    fc.asyncProperty(anyShoots, async (shoots) => {
      const files = filesOf(shoots);
      for (const order of ORDERS) {
        const device = await deviceWith();
        for (const isRepeat of [false, true]) {
          for (const file of order) {
            const { asked, offered, filled } = await importInto(device, files[file]);
            assert.deepEqual([...asked, ...offered, ...(isRepeat ? filled : [])], []);
          }
          assert.deepEqual(
            { order, ...contentOf(device.studio()) },
            { order, ...expected(shoots) },
          );
        }
      }
    }),
    { ...SEEDED, numRuns: 15 },
  );
});

test("the same files on two devices, each in any order, come to that studio once they sync", async () => {
  const anyOrder = fc.constantFrom(...ORDERS);
  await fc.assert(
    fc.asyncProperty(anyShoots, anyOrder, anyOrder, async (shoots, ...orders) => {
      const [files, world] = [filesOf(shoots), new World()];
      const devices = orders.map(() => new Device(world));
      for (const [at, device] of devices.entries()) {
        await device.start();
        const importer = { studio: () => device.studio, apply: (edit) => device.apply(edit) };
        for (const file of orders[at]) await importInto(importer, files[file]);
        await device.signIn();
      }
      await syncInTurn(...devices, ...devices);
      for (const { studio } of devices) assert.deepEqual(contentOf(studio), expected(shoots));
    }),
    { ...SEEDED, numRuns: 30 },
  );
});
