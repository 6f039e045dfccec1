import { isChecklist } from "@/domain/checklists/items";
import { NEW_STUDIO, withRecords } from "@/domain/studio";
import { returnsFromPurge } from "@/domain/sync/deletes";
import { isFromTheFuture, newestStamp } from "@/domain/sync/stamps";
import { answerIn } from "@/services/sync/syncApi";
import { sameJson } from "@/utils/json";

import { itemsAsIn1, mergeAsIn1 } from "../released/sync1";
import { TODAY } from "./records";
import { EMAIL } from "./world";

const iso = (time) => new Date(time).toISOString();

/** A device that edits and merges as version 1.0 does, and passes on what it doesn't know. */
export class OldDevice {
  isOld = true;
  records = new Map();
  changed = new Set();
  cursor = { since: null };
  studio = NEW_STUDIO;
  status = { signedIn: false };
  network = (send) => send();
  planner = { everything: async () => [...this.records.values()] };

  constructor(readonly world) {}

  put(record, changed) {
    this.records.set(record.id, JSON.parse(JSON.stringify(record)));
    this.studio = withRecords(this.studio, [this.records.get(record.id)]);
    if (changed) this.changed.add(record.id);
    else this.changed.delete(record.id);
  }

  startOver() {
    this.cursor = { since: null };
    this.changed = new Set(this.records.keys());
  }

  async signIn() {
    this.token = await this.world.tokenFor(EMAIL);
    this.status.signedIn = true;
    this.startOver();
  }

  async apply(edit) {
    const now = (this.world.time += 1000);
    const context = { today: TODAY, now: iso(now), newId: this.world.newId };
    for (const { id, apply } of edit(this.studio, context)) {
      const before = this.records.get(id);
      const next = apply(before);
      if (!next) continue;
      const updatedAt = iso(Math.max(now, before ? newestStamp(before) + 1 : 0));
      const isAsItWas = (item) =>
        itemsAsIn1(before).some((earlier) => sameJson(earlier, { ...item, order: earlier.order }));
      const items =
        before && isChecklist(before) && isChecklist(next)
          ? itemsAsIn1(next).map((item) => (isAsItWas(item) ? item : { ...item, updatedAt }))
          : next.items;
      this.put({ ...next, items, number: before?.number, updatedAt }, true);
    }
  }

  async sync() {
    this.world.time += 1000;
    for (let more = true, calls = 0; more || this.changed.size > 0; calls++) {
      if (calls > 1000) throw new Error("A device with version 1.0 never comes to rest");
      const sent = [...this.changed].map((id) => this.records.get(id));
      const bodies = sent.map((record) => JSON.stringify(record));
      this.status.signedIn = false;
      const answer = await this.network(() => this.world.api.sync(this.token, this.cursor, bodies));
      this.status.signedIn = true;
      const reply = answer.read();
      for (const record of sent)
        if (this.records.get(record.id) === record) this.changed.delete(record.id);
      let startsOver = reply.reset;
      for (const arriving of reply.changes) {
        const held = this.records.get(arriving.id);
        const record = mergeAsIn1(held, arriving);
        this.put(record, !sameJson(record, arriving));
        startsOver ||= returnsFromPurge(held, record);
      }
      this.cursor = { since: reply.serverTime, seen: reply.head };
      if (startsOver) this.startOver();
      more = reply.more || startsOver;
    }
  }
}

/** Gives the world a server that merges as version 1.0 does. It is never restored, and never purges. */
export function installOldServer(world) {
  const rows = new Map();
  let head = 0;
  world.api.sync = async (_token, { since }, bodies) => {
    const page = [...rows.values()].filter(({ cursor }) => cursor > Date.parse(since ?? iso(0)));
    const due = new Set(page.map(({ record }) => record.id));
    const [rejected, overruled] = [[], []];
    for (const sent of bodies.map((body) => JSON.parse(body))) {
      if (isFromTheFuture(sent, world.time)) {
        rejected.push({ id: sent.id, reason: "Ahead of the clock." });
        continue;
      }
      const held = rows.get(sent.id)?.record;
      const record = mergeAsIn1(held, sent);
      if (record !== held) rows.set(sent.id, { record, cursor: ++head });
      if (!sameJson(record, sent)) overruled.push(sent.id);
    }
    const changes = [...new Set([...due, ...overruled])].map((id) => rows.get(id).record);
    return answerIn(
      JSON.stringify({ serverTime: iso(head), now: iso(world.time), changes, rejected, overruled }),
    );
  };
}
