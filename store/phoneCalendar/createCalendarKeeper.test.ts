import assert from "node:assert/strict";
import { describe, test } from "node:test";

import fc from "fast-check";

import { phoneWithCalendars } from "@/dev/testing/phoneCalendars";
import { client, payment, record, SEEDED, shoot, slots, TODAY } from "@/dev/testing/records";
import { Device, syncInTurn, World } from "@/dev/testing/world";
import { remove, update } from "@/domain/edits";
import { bringBack } from "@/domain/sync/versions";
import { clockAt, DAY_IN_MS, dayAt, daysAfter } from "@/domain/time";
import { createCalendars } from "@/services/phoneCalendar/createCalendars";

import { createPlanner } from "../createPlanner";
import { restoreBackup } from "../restoreBackup";
import { createCalendarKeeper } from "./createCalendarKeeper";

// Far enough from UTC for a day to be got wrong.
process.env.TZ = "America/Los_Angeles";

const mara = client("Mara Lind");
const NEXT_WEEK = "2027-06-19";

class App extends Device {
  told = [];

  constructor(world, phone, os) {
    super(world);
    this.reachCalendars = () => createCalendars(phone.library, { OS: os, Version: "18.0" });
    this.accountName = os === "ios" ? "iCloud" : "This device only";
  }

  keeperOf(planner) {
    const tell = (trouble) => this.told.push(trouble);
    return createCalendarKeeper(planner, {
      ...this.services,
      calendars: this.calendars,
      tell,
      log() {},
    });
  }

  async start() {
    await super.start();
    this.calendars = this.reachCalendars();
    this.keeper = this.keeperOf(this.planner);
    return this;
  }

  async turnOn(accountName = this.accountName) {
    await this.calendars.askForAccess();
    await this.keeper.turnOn(
      (await this.calendars.accounts()).find(({ name }) => name === accountName),
    );
    await this.keeper.follow();
  }

  async change(...changes) {
    const undo = await this.apply(() => changes);
    await this.keeper.follow();
    return undo;
  }

  comeBack() {
    this.keeper.forget();
    return this.keeper.follow();
  }
}

for (const os of ["ios", "android"]) {
  /** As that platform's calendar app would show it. */
  function inWords({ title, location, allDay, startDate, endDate }) {
    const [start, end] = [new Date(startDate), new Date(endDate)];
    const days =
      os === "ios"
        ? [dayAt(start), dayAt(end)]
        : [startDate.slice(0, 10), daysAfter(endDate.slice(0, 10), -1)];
    const when = allDay ? days.join(" to ") : `${dayAt(start)} ${clockAt(start)}-${clockAt(end)}`;
    return [title, when, location].filter(Boolean).join(", ");
  }

  async function setUp(...records) {
    const [world, phone] = [new World(), phoneWithCalendars(os)];
    world.time = new Date(`${TODAY}T08:00`).getTime();
    const install = () => new App(world, phone, os).start();
    const app = await install();
    await app.apply(() => [mara, ...records].map(bringBack));
    await app.turnOn();
    const own = () => phone.eventsOf("Shutterday");
    return { world, phone, app, install, own, shown: () => own().map(inWords).sort() };
  }

  describe(os, () => {
    test("each booking and time off from a month back is one event, with nothing private", async () => {
      const { own, shown, app, phone } = await setUp(
        shoot(mara, {
          id: "a/b c",
          slots: slots("10:00-11:00", "13:00-14:00"),
          location: "Park",
          price: 4321,
          notes: "Secret",
        }),
        shoot(mara, {
          date: "2027-05-12",
          slots: [{ ...slots("22:00-01:00")[0], endsNextDay: true }],
        }),
        shoot(mara, { date: "2032-07-01", coordinates: { latitude: 40.7, longitude: -74 } }),
        shoot(mara, { date: "2027-05-11" }),
        shoot(mara, { status: "cancelled" }),
        shoot(mara, { kind: "miniDay", title: "Autumn minis", date: "2027-10-02" }),
        record("dayOff", { from: "2027-11-06", to: "2027-11-08", reason: "Rome" }),
        record("dayOff", { from: "2021-01-01", to: "9999-01-01" }),
        record("dayOff", { from: TODAY, to: TODAY, hours: { start: "15:00", end: "16:00" } }),
      );
      assert.deepEqual(shown(), [
        "Autumn minis, 2027-10-02 10:00-11:00",
        "Portrait: Mara Lind, 2027-05-12 22:00-01:00",
        "Portrait: Mara Lind, 2027-06-12 10:00-14:00, Park",
        "Portrait: Mara Lind, 2032-07-01 07:00-08:00",
        "Time off, 2021-01-01 to 2032-12-31",
        "Time off, 2027-06-12 15:00-16:00",
        "Time off: Rome, 2027-11-06 to 2027-11-08",
      ]);
      assert.equal(
        own().find(({ location }) => location === "Park").notes,
        "Kept up to date by Shutterday. Make changes there:\nshutterday://shoots/a%2Fb%20c",
      );
      assert.doesNotMatch(JSON.stringify(own()), /4321|Secret/);
      assert.deepEqual(
        own().flatMap(({ alarms }) => alarms),
        [],
      );
      phone.calls.length = 0;
      await app.comeBack();
      assert.deepEqual(
        phone.calls.filter((name) => !name.startsWith("get")),
        [],
      );
    });

    test("among 5,000 shoots, a move is one call and a payment is none", async () => {
      const shoots = Array.from({ length: 5000 }, (_, n) =>
        shoot(mara, { date: daysAfter(TODAY, n % 900) }),
      );
      const { app, phone, own } = await setUp(...shoots);
      phone.calls.length = 0;
      await app.change(update(shoots[70], { date: NEXT_WEEK }));
      await app.change(bringBack(payment(shoots[8], 100)), update(shoots[8], { notes: "Paid" }));
      assert.deepEqual([phone.calls, own().length], [["updateEventAsync"], 5000]);
    });

    test("an old event stays, and goes along if its shoot is moved", async () => {
      const booked = shoot(mara);
      const { app, world, shown } = await setUp(booked);
      world.time += 200 * DAY_IN_MS;
      await (await app.start()).keeper.follow();
      assert.deepEqual(shown(), ["Portrait: Mara Lind, 2027-06-12 10:00-11:00"]);
      await app.change(update(booked, { date: "2028-02-01" }));
      assert.deepEqual(shown(), ["Portrait: Mara Lind, 2028-02-01 10:00-11:00"]);
    });

    test("a mistyped year leaves no event behind once it is put right", async () => {
      const booked = shoot(mara);
      const { app, shown } = await setUp(booked);
      await app.change(update(booked, { date: "2017-06-19" }));
      await app.comeBack();
      await app.change(update(booked, { date: NEXT_WEEK }));
      assert.deepEqual(shown(), ["Portrait: Mara Lind, 2027-06-19 10:00-11:00"]);
    });

    test("a partner's calendar of the same name is not taken for its own", async () => {
      const { app, phone, own } = await setUp(shoot(mara));
      const [{ startDate, endDate, notes }] = own();
      phone.addEvent(phone.addCalendar("Shutterday", phone.calendarNamed("Shutterday").source), {
        startDate,
        endDate,
        notes: `${notes}-theirs`,
      });
      phone.calendars.reverse();
      const before = [...phone.events.values()];
      await app.keeper.turnOff("leave");
      await app.turnOn();
      assert.deepEqual([...phone.events.values()], before);
      assert.equal(app.keeper.state.getState().strangers, 0);
    });

    test("another device takes over, and the first says so once and writes no more", async () => {
      const booked = shoot(mara);
      const { app, install, shown } = await setUp(booked);
      const tablet = await install();
      for (const device of [app, tablet]) await device.signIn();
      await syncInTurn(app, app, tablet);
      await app.comeBack();
      assert.deepEqual(app.told, []);
      await tablet.turnOn();
      await syncInTurn(tablet, app);
      await app.change(update(booked, { date: NEXT_WEEK }));
      await app.comeBack();
      assert.deepEqual(
        [app.told, shown()],
        [["handedOver"], ["Portrait: Mara Lind, 2027-06-12 10:00-11:00"]],
      );
      await syncInTurn(app, tablet);
      await tablet.keeper.follow();
      assert.deepEqual(shown(), ["Portrait: Mara Lind, 2027-06-19 10:00-11:00"]);
    });

    test("an empty reinstall removes nothing until it is told to", async () => {
      const { install, own } = await setUp(shoot(mara), shoot(mara));
      const empty = await install();
      await empty.turnOn();
      await empty.change(bringBack(shoot(mara)));
      assert.deepEqual([own().length, empty.keeper.state.getState().strangers], [3, 2]);
      await empty.keeper.removeStrangers();
      assert.deepEqual([own().length, empty.keeper.state.getState().strangers], [1, 0]);
    });

    test("a studio that is partial, unread, replaced or erased is never followed", async () => {
      const ways = {
        async cached(app) {
          await app.planner.renewLaunchCache();
          const planner = createPlanner(app.services);
          void planner.open(new Promise(() => {}));
          await new Promise((shown) =>
            planner.state.subscribe(({ phase }) => phase === "cached" && shown()),
          );
          app.keeper = app.keeperOf(planner);
        },
        async unread(app) {
          app.services.storage.readBodies = () => Promise.reject(new Error("disk I/O error"));
          await app.planner.open();
        },
        replaced: (app) => app.signIn().then(() => app.signIn("other@example.com", "replace")),
        erased: (app) => app.account.eraseDevice(),
      };
      for (const [name, way] of Object.entries(ways)) {
        const { app, phone } = await setUp(shoot(mara), shoot(mara, { date: "2028-01-01" }));
        await way(app);
        phone.calls.length = 0;
        await app.comeBack();
        assert.deepEqual(phone.calls, [], name);
      }
    });

    test("a calendar that was deleted is not made again unasked, and a renamed one is kept", async () => {
      const { app, phone } = await setUp();
      phone.calendarNamed("Shutterday").title = "Shoots";
      await (await app.start()).change(bringBack(shoot(mara)));
      assert.equal(phone.eventsOf("Shoots").length, 1);
      phone.calendars.pop();
      await app.change(bringBack(shoot(mara)));
      await (await app.start()).comeBack();
      assert.deepEqual([app.told, phone.calendars.length], [["gone"], 3]);
    });

    test("an account that takes no new calendar can be given one by its owner", async () => {
      const { app, phone } = await setUp(shoot(mara));
      const { source } = phone.calendarNamed("Work");
      await app.keeper.turnOff("remove");
      await assert.rejects(app.turnOn(source.name), /Make one named Shutterday/);
      const id = phone.addCalendar("shutterday", source);
      await app.turnOn(source.name);
      assert.deepEqual(
        [...phone.events.values()].map(({ calendarId }) => calendarId),
        [id],
      );
    });

    test("one event that is refused holds up no other, and is tried again", async () => {
      const { app, phone, own } = await setUp();
      phone.around = (run, _name, [, details]) => (details?.location ? assert.fail() : run());
      await app.change(
        ...[shoot(mara, { location: "Park" }), shoot(mara, { date: NEXT_WEEK })].map(bringBack),
      );
      assert.deepEqual([app.told, own().length], [["failed"], 1]);
      phone.around = (run) => run();
      await app.keeper.follow();
      assert.equal(own().length, 2);
    });

    if (os === "android") {
      test("a hidden or unsynced calendar, which seems empty, is not filled again", async () => {
        for (const setting of ["isVisible", "isSynced"]) {
          const { app, phone, own } = await setUp(shoot(mara));
          phone.calendarNamed("Shutterday")[setting] = false;
          await app.comeBack();
          assert.deepEqual([app.told, own().length], [["hidden"], 1], setting);
        }
      });

      test("a shoot abroad starts and ends in that zone", async () => {
        const { own } = await setUp(
          shoot(mara, { coordinates: { latitude: 40.7, longitude: -74 } }),
        );
        const [{ timeZone, endTimeZone }] = own();
        assert.deepEqual([timeZone, endTimeZone], ["America/New_York", "America/New_York"]);
      });

      test("on a restored phone, another calendar that has the same number is left alone", async () => {
        const { app, phone } = await setUp();
        Object.assign(phone.calendarNamed("Shutterday"), { title: "Choir", name: "Choir" });
        await (await app.start()).change(bringBack(shoot(mara)));
        assert.deepEqual([app.told, phone.events.size], [["gone"], 0]);
      });
    }

    test("after any edits, crashes and reinstalls, each has one right event and no other is touched", async () => {
      const day = fc.constantFrom(-20, 0, 1, 148, 1700).map((days) => daysAfter(TODAY, days));
      const step = fc.record({
        act: fc.constantFrom(
          ..."book minis off move move place cancel delete rename undo reinstall tamper".split(" "),
        ),
        which: fc.nat(11),
        day,
        /** The app dies at this call to the calendar, just before or just after it takes effect. */
        crash: fc.option(fc.record({ call: fc.nat(4), after: fc.boolean() }), { freq: 2 }),
      });

      async function run(steps) {
        const first = shoot(mara);
        const { phone, install, own, ...rest } = await setUp(first);
        let { app } = rest;
        const [{ id: _id, calendarId, ...sample }] = own();
        const others = [
          phone.addEvent("1", sample),
          phone.addEvent(calendarId, { ...sample, notes: "Bring cake" }),
          phone.addEvent(calendarId, { ...sample, notes: `shutterday://shoots/${first.id}` }),
        ].map((id) => phone.events.get(id));
        const kept = () => own().filter((event) => !others.includes(event));
        const all = () => ["shoot", "miniDay", "dayOff"].flatMap((kind) => app.studio[kind].rows());
        let undo;

        function changeFor({ act, which, day }) {
          const target = all()[which % all().length];
          const off =
            which % 2
              ? { from: day, to: daysAfter(day, which), hours: undefined }
              : { from: day, to: day, hours: { start: "10:00", end: "11:00" } };
          if (act === "book" || !target) return bringBack(shoot(mara, { date: day }));
          if (act === "minis")
            return bringBack(shoot(mara, { kind: "miniDay", title: "Minis", date: day }));
          if (act === "off") return bringBack(record("dayOff", off));
          if (act === "rename") return update(mara, { name: `Mara ${which}` });
          if (act === "delete") return remove(target);
          if (target.kind === "dayOff") return update(target, off);
          if (act === "place")
            return update(target, { location: target.location ? undefined : "Park" });
          if (act === "cancel" && target.kind === "shoot")
            return update(target, {
              status: target.status === "planned" ? "cancelled" : "planned",
            });
          return update(target, { date: day });
        }

        function tamper(which) {
          const { id, ...event } = kept()[which % kept().length] ?? {};
          if (!id) return;
          [
            () => phone.events.delete(id),
            () => phone.addEvent(calendarId, event),
            () => (phone.events.get(id).title = "Changed"),
            () => (phone.events.get(id).recurrenceRule = { frequency: "weekly", occurrence: 3 }),
          ][which % 4]();
          app.keeper.forget();
        }

        async function reinstall(restoresFirst) {
          const backup = await app.planner.everything();
          app = await install();
          app.world.time += 1000;
          if (!restoresFirst) {
            const before = kept();
            await app.turnOn();
            assert.deepEqual(kept(), before);
          }
          await restoreBackup(app.planner, backup, []);
          if (restoresFirst) await app.turnOn();
        }

        async function dieWhileFollowing({ call, after }) {
          let left = call;
          const death = new Promise((die) => {
            phone.around = (take) => {
              if (left-- > 0) return take();
              if (after) take();
              die();
              return new Promise(() => {});
            };
          });
          await Promise.race([death, app.keeper.follow()]);
          phone.around = (take) => take();
          await app.start();
        }

        async function followAndCheck() {
          await app.keeper.follow();
          const expected = all().flatMap(
            ({ kind, status, title, date, from, to, hours, location }) => {
              if (kind === "dayOff")
                return `Time off, ${from} ${hours ? "10:00-11:00" : `to ${to}`}`;
              const name = title ?? `Portrait: ${app.studio.client.get(mara.id).name}`;
              return status === "cancelled"
                ? []
                : `${name}, ${date} 10:00-11:00${location ? ", Park" : ""}`;
            },
          );
          assert.deepEqual(kept().map(inWords).sort(), expected.sort());
          assert.deepEqual(
            kept().filter(({ recurrenceRule }) => recurrenceRule),
            [],
          );
          for (const event of others) assert.equal(phone.events.get(event.id), event);
          assert.deepEqual([app.told, phone.calendars.length], [[], 4]);
        }

        for (const each of steps) {
          if (each.act === "tamper") tamper(each.which);
          else if (each.act === "reinstall") await reinstall(each.which % 2);
          else undo = await app.apply(each.act === "undo" && undo ? undo : () => [changeFor(each)]);
          await (each.crash ? dieWhileFollowing(each.crash) : followAndCheck());
        }
        await followAndCheck();
      }

      await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 25, size: "max" }), run), {
        ...SEEDED,
        numRuns: 150,
      });
    });
  });
}
