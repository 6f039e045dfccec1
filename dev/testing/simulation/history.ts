import { DAY_IN_MS, HOUR_IN_MS } from "@/domain/time";
import { ServerFailure } from "@/services/sync/syncApi";
import { purgeDevice } from "@/store/purge";

import { diceFrom } from "../../random";
import { installOldServer, OldDevice } from "../oldVersion";
import { World } from "../world";
import { ACTIONS, add } from "./actions";
import { check, noFacts, noteServerRestore, observe } from "./checks";
import { issueInvoice } from "./invoices";

const STEPS = 74;
const CLOCK_ERRORS = [0, HOUR_IN_MS, -3 * HOUR_IN_MS, 800 * DAY_IN_MS, -800 * DAY_IN_MS];

const lost = () => Promise.reject(new ServerFailure("unreachable", "Lost"));
const losingReplies =
  ({ oneIn }) =>
  (send) =>
    oneIn(2) ? send().then(lost) : send();

/** Holds each request and each reply back, so that devices overtake one another. */
function lagging({ between }) {
  async function lag() {
    for (let ticks = between(0, 400); ticks > 0; ticks--) await null;
  }
  return (send) => lag().then(send).finally(lag);
}

const act = (turn) => turn.pick(ACTIONS)(turn);

/** Syncs as the app does, signing in again if the server has forgotten the device. */
async function sync({ device, world, facts }, network = (send) => send()) {
  device.network = network;
  try {
    if (!device.status.signedIn) await device.signIn();
    if (await device.sync()) await purgeDevice(device.planner);
  } catch (error) {
    if (!(error instanceof ServerFailure) && !(device.stepsToLive < 0)) throw error;
  }
  if (!device.isOld && device.stepsToLive !== Infinity) await device.start();
  await observe(facts, world, [device]);
}

async function issue(turn, network) {
  await issueInvoice(turn, network);
  await observe(turn.facts, turn.world, [turn.device]);
}

/** Each with how often it happens. */
const EVENTS = [
  [40, act],
  [22, (turn) => sync(turn)],
  [2, (turn) => sync(turn, lost)],
  [6, (turn) => sync(turn, losingReplies(turn))],
  [
    5,
    function editInFlight(turn) {
      let calls = 0;
      return sync(turn, (send) => send().finally(() => calls++ === 0 && act(turn)));
    },
  ],
  [
    6,
    function crash(turn) {
      turn.device.stepsToLive = turn.between(0, 12);
      return sync(turn);
    },
  ],
  [
    5,
    ({ device, pick, facts }) => facts.clocksAreRight || (device.clockError = pick(CLOCK_ERRORS)),
  ],
  [3, (turn) => issue(turn, turn.pick([undefined, lost, losingReplies(turn)]))],
  [
    2,
    function issueAllAtOnce(turn) {
      return Promise.all(
        turn.devices.map((device) => {
          if (turn.oneIn(3)) device.stepsToLive = turn.between(0, 60);
          const network = turn.oneIn(4) ? losingReplies(turn) : lagging(turn);
          return issue({ ...turn, device }, network);
        }),
      );
    },
  ],
  [3, ({ world, backups }) => backups.push(world.backUp())],
  [
    2,
    function restoreServer({ world, backups, pick, facts }) {
      const backup = pick(backups);
      noteServerRestore(facts, world, backup);
      world.restore(backup);
    },
  ],
  [
    3,
    async function daysAway({ world, devices, facts, pick }) {
      world.time += pick([1, 20, 45]) * DAY_IN_MS;
      await world.purge();
      await observe(facts, world, devices);
    },
  ],
].flatMap(([weight, event]) => Array(weight).fill(event));

/**
 * Plays one seeded history of three devices and a server, and throws if a promise of sync is broken.
 * In a `mixed` one, a device or the server, or both, still run version 1.0.
 */
export async function playHistory(seed, { mixed }) {
  const dice = diceFrom(seed);
  const world = new World();
  world.pageRecords = dice.pick([1, 4, undefined]);
  const old = mixed ? dice.pick([["device"], ["device"], ["server"], ["device", "server"]]) : [];
  if (old.includes("server")) installOldServer(world);
  const devices = await world.devices(old.includes("device") ? 2 : 3);
  if (old.includes("device")) devices.push(new OldDevice(world));
  const facts = { ...noFacts(), clocksAreRight: dice.oneIn(2) };
  const shared = { ...dice, world, devices, facts, backups: [undefined] };
  const syncAll = async () => {
    for (const device of devices) await sync({ ...shared, device });
  };

  for (const kind of ["client", "shoot", "shootChecklist", "payment"])
    await add({ ...shared, device: devices[0] }, kind);
  await syncAll();
  for (let step = 0; step < STEPS; step++)
    await dice.pick(EVENTS)({ ...shared, device: dice.pick(devices) });
  for (let round = 0; round < 3; round++) await syncAll();

  // A new device shows that the server, too, has everything.
  devices.push(...(await world.devices(1)));
  await syncAll();
  await check(shared.facts, devices, { allPurged: false });

  world.time += 31 * DAY_IN_MS;
  await world.purge();
  await syncAll();
  await check(shared.facts, devices, { allPurged: true });
}
