import { test } from "node:test";

import { bringBack } from "@/domain/sync/versions";
import { exchange } from "@/server/exchange";
import { purge } from "@/server/purge";
import { createSignIn } from "@/server/signIn";
import { answerIn, ServerFailure, syncRequestText } from "@/services/sync/syncApi";
import { createPlanner } from "@/store/createPlanner";
import { createAccount } from "@/store/sync/createAccount";
import { createIssuer } from "@/store/sync/createIssuer";
import { createSync } from "@/store/sync/createSync";
import { createQueue } from "@/utils/queue";

import { recordStorageInMemory, smallStorageInMemory } from "../memoryStorage";
import { createMemoryStore, emptyTables } from "../standIn/memoryStore";
import { anInvoice, NOW } from "./records";

export const EMAIL = "studio@example.com";

/** The server's real logic and any number of real devices in one process, under one clock. */
export class World {
  time = Date.parse(NOW);
  tables = emptyTables();
  codes = new Map();
  ids = 0;
  /** Makes the server's pages this small. */
  pageRecords = undefined;

  get store() {
    const store = createMemoryStore(this.tables);
    const shrunk = (page) => ({ ...page, records: this.pageRecords ?? page.records });
    return {
      ...store,
      readPage: (id, page) => store.readPage(id, shrunk(page)),
      endOfPage: (id, page) => store.endOfPage(id, shrunk(page)),
    };
  }

  get signIn() {
    const mailer = { sendCode: async (email, code) => this.codes.set(email, code) };
    return createSignIn({ store: this.store, mailer, clock: () => this.time, secret: "secret" });
  }

  session = (token) =>
    this.signIn
      .authenticate(token)
      .catch(({ message }) => Promise.reject(new ServerFailure("unauthorised", message)));

  api = {
    requestCode: (email, attemptId) => this.signIn.requestCode(email, { ip: "", attemptId }),
    verify: (email, code, attemptId) => this.signIn.verify(email, code, { ip: "", attemptId }),
    sync: async (token, cursor, bodies) => {
      const request = syncRequestText(cursor, bodies);
      const reply = await exchange(this.store, await this.session(token), request, this.time);
      return answerIn(reply.toString());
    },
    signOut: async (token) => this.store.endSession(await this.session(token)),
  };

  newId = () => `id-${++this.ids}`;

  async tokenFor(email) {
    this.tables.counters.clear();
    await this.api.requestCode(email);
    return this.api.verify(email, this.codes.get(email));
  }

  backUp = () => structuredClone(this.tables);
  restore = (backup = emptyTables()) => void (this.tables = structuredClone(backup));
  purge = () => purge(this.store, this.time);

  async devices(count) {
    const devices = Array.from({ length: count }, () => new Device(this));
    for (const device of devices) await device.start().then(() => device.signIn());
    return devices;
  }
}

export class Device {
  clockError = 0;
  /** The device dies when this many more calls to its storage have been made. */
  stepsToLive = Infinity;
  /** Wraps each sync call, so that a test can lose the reply or act while it is under way. */
  network = (send) => send();

  constructor(readonly world: World) {
    this.services = {
      storage: this.mortal(recordStorageInMemory()),
      smallStorage: this.mortal(smallStorageInMemory()),
      secrets: this.mortal(smallStorageInMemory()),
      api: {
        ...world.api,
        sync: (...request) => this.network(() => world.api.sync(...request), request),
      },
      exclusively: createQueue(),
      inTurn: createQueue(),
      isOffline: () => false,
      log: { record: async () => undefined },
      now: () => world.time + this.clockError,
      newId: world.newId,
    };
  }

  mortal(storage) {
    const guard =
      (method) =>
      async (...parameters) => {
        if (--this.stepsToLive < 0) throw new Error("The battery died");
        return method(...parameters);
      };
    return Object.fromEntries(
      Object.entries(storage).map(([name, method]) => [name, guard(method)]),
    );
  }

  /** Also a restart: only what was stored is kept. */
  async start() {
    this.stepsToLive = Infinity;
    this.planner = createPlanner(this.services);
    this.engine = createSync(this.planner, this.services);
    this.account = createAccount(this.planner, this.engine, this.services);
    this.issuer = createIssuer(this.planner, this.engine, this.services);
    await this.planner.open();
    await this.account.open();
    await this.issuer.resume();
  }

  async signIn(email = EMAIL, handover = undefined) {
    this.world.tables.counters.clear();
    await this.account.requestCode(email);
    return this.account.signIn(email, this.world.codes.get(email), async () => handover);
  }

  get studio() {
    return this.planner.state.getState().studio;
  }

  get status() {
    return this.engine.state.getState();
  }

  apply(edit) {
    this.world.time += 1000;
    return this.planner.apply(edit);
  }

  /** Resolves with the invoice as the device then holds it. */
  async issue({ first, id = this.world.newId(), ...fields } = {}) {
    this.world.time += 1000;
    await this.issuer.issue(
      (numbering) => () => [bringBack(anInvoice({ id, ...fields, ...numbering }))],
      first,
    );
    return this.studio.invoice.get(id);
  }

  sync() {
    this.world.time += 1000;
    return this.engine.run();
  }
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

/** Runs a test of two synced devices twice: `meet` syncs them, with either one first. */
export function inBothOrders(title, records, run) {
  for (const first of ["phone", "tablet"]) {
    test(`${title} (the ${first} syncs first)`, async () => {
      const world = new World();
      const [phone, tablet] = await world.devices(2);
      await phone.apply(() => records.map(bringBack));
      await syncInTurn(phone, tablet);
      const [a, b] = first === "phone" ? [phone, tablet] : [tablet, phone];
      await run({ world, phone, tablet, meet: () => syncInTurn(a, b, a, b) });
    });
  }
}
