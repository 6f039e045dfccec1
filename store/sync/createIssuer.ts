import { type Edit, update } from "@/domain/edits";
import { markFrom, nextNumbering, timesUsed } from "@/domain/invoices/numbers";
import type { Invoice, Numbering } from "@/domain/records";
import type { Studio } from "@/domain/studio";
import { AUTOMATIC } from "@/domain/sync/history";
import { DAY_IN_MS } from "@/domain/time";
import { pause } from "@/utils/pause";
import type { Queue } from "@/utils/queue";

import type { ErrorLog } from "../createErrorLog";
import type { Planner } from "../createPlanner";
import { storeChanges } from "../writing";
import type { Sync, SyncServices } from "./createSync";
import { lastResetAt } from "./link";

/** Among the secrets, since a phone that is restored from this one's backup must not have it. */
const MARK_UNDER_WAY = "shutterday.issuing";
/** For each of the two syncs, in milliseconds. */
export const PATIENCE = 3000;
/** How long the other devices get to bring a restored server the invoices that it has lost. */
const DOUBT_AFTER_RESET = 7 * DAY_IN_MS;

export interface IssuerServices extends SyncServices {
  /** One invoice at a time, across browser tabs too. */
  inTurn: Queue;
  isOffline(): boolean;
  log: Pick<ErrorLog, "record">;
}

export interface Issuer {
  /**
   * Stores an edit that makes one invoice or credit note with this numbering, and resolves once its
   * number is final. If it throws, nothing was stored. `first` starts a new series.
   */
  issue(editFor: (numbering: Numbering) => Edit, first?: string): Promise<void>;
  /** Makes final what this device was issuing when the app last ended. */
  resume(): Promise<void>;
  /** The same for an invoice whose own device will never say what it decided. */
  takeOver(invoice: Invoice): Promise<void>;
}

/**
 * An invoice goes to the server with a mark after its number, which it drops if the reply shows no
 * other with that number. Of two devices, the one that the server takes second sees the other's.
 */
export function createIssuer(
  planner: Planner,
  sync: Sync,
  { storage, secrets, newId, inTurn, isOffline, log }: IssuerServices,
): Issuer {
  const studio = (): Studio => planner.state.getState().studio;

  /** Other devices carry on, also while this one is signed out or has sync switched off. */
  async function sharesNumbers(): Promise<boolean> {
    await sync.refresh();
    const { syncEnabled, lastSyncAt } = planner.flags.state.getState();
    return syncEnabled || lastSyncAt !== null || sync.state.getState().signedIn;
  }

  /** Whether the device and the server came to have all of each other's. A slow sync goes on alone. */
  async function syncsInTime(): Promise<boolean> {
    if (isOffline()) return false;
    const waiting = new AbortController();
    const synced = sync.run().catch((error: unknown) => void log.record("sync", error));
    const refusals = await Promise.race([synced, pause(PATIENCE, waiting.signal)]);
    waiting.abort();
    return refusals?.length === 0;
  }

  async function mayLackInvoices(): Promise<boolean> {
    const [now] = planner.earliestStamp();
    return now - (await storage.transact(lastResetAt)) < DOUBT_AFTER_RESET;
  }

  /** The stamp goes by no clock, so the final version always follows the pending one. */
  async function makeFinal(invoice: Invoice, mark: string | undefined): Promise<void> {
    const change = update(invoice, ({ pending }) => (pending ? { mark, pending: undefined } : {}));
    await planner.write((writing) => storeChanges(writing, [change], AUTOMATIC));
  }

  async function finish(mark: string, hasSynced: boolean): Promise<void> {
    await planner.catchUp();
    const invoice = studio()
      .invoice.rows()
      .find((each) => each.pending && each.mark === mark);
    if (invoice) {
      const hasSeenAll = hasSynced && !(await mayLackInvoices());
      const isAlone = hasSeenAll && timesUsed(studio(), invoice.number) === 1;
      await makeFinal(invoice, isAlone ? undefined : mark);
    }
    await secrets.removeItem(MARK_UNDER_WAY);
  }

  async function resume(): Promise<void> {
    const mark = await secrets.getItem(MARK_UNDER_WAY);
    if (mark) await finish(mark, false);
  }

  const issue: Issuer["issue"] = async (editFor, first) => {
    async function store(marks: Pick<Numbering, "mark" | "pending">): Promise<void> {
      await planner.catchUp();
      await planner.apply((latest, context) =>
        editFor({ ...nextNumbering(latest, first), ...marks })(latest, context),
      );
    }

    await resume();
    if (!(await sharesNumbers())) return store({});
    const mark = markFrom(newId());
    if (!(await syncsInTime())) return store({ mark });
    await secrets.setItem(MARK_UNDER_WAY, mark);
    await store({ mark, pending: true });
    // It is stored, so a failure here must not have it issued again. `resume` makes up for it.
    await finish(mark, await syncsInTime()).catch((error: unknown) => log.record("tidy", error));
  };

  return {
    issue: (editFor, first) => inTurn(() => issue(editFor, first)),
    resume: () => inTurn(resume),
    takeOver: (invoice) =>
      inTurn(async () => {
        await syncsInTime();
        await makeFinal(invoice, invoice.mark);
      }),
  };
}
