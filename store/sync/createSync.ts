import { createStore, type StoreApi } from "zustand/vanilla";

import type { Studio } from "@/domain/studio";
import { type Cursor, PAGE_BYTES, type SyncReply } from "@/domain/sync/protocol";
import type { Row } from "@/services/storage/recordStorage";
import type { SmallStorage } from "@/services/storage/smallStorage";
import { type Answer, failedAs, ServerFailure, type SyncApi } from "@/services/sync/syncApi";
import type { Queue } from "@/utils/queue";

import type { Planner, PlannerServices } from "../createPlanner";
import { foldTwins } from "./foldTwins";
import { settleSettings } from "./joining";
import { dropToken, type Link, readLink, tokenFor } from "./link";
import { outboxOf } from "./outbox";
import { hasDamage, holdBackDamaged } from "./repair";
import { forgetLastCopies, reviveWhatIsNeeded } from "./revive";
import { cursorAfter, storeReply } from "./storeReply";

/** Enough for a reset and a restamp. Someone who edits all the while gets the next sync. */
const MOST_ROUNDS = 6;
const SMALLEST_PAGE = PAGE_BYTES / 32;
/** A link that brings a page in this many milliseconds fits two at once well within the timeout. */
const QUICK = 2000;

export interface SyncServices extends PlannerServices {
  api: SyncApi;
  secrets: SmallStorage;
  exclusively: Queue;
}

export interface SyncState {
  /** The account that the records were last tied to. */
  email?: string;
  signedIn: boolean;
  /** Whether it should be syncing and can't, as after a restore from the system's backup. */
  hasLostToken: boolean;
  waiting: number;
  /** Why the server turned down the last sync, or some of what is waiting. */
  refusal?: string;
  /** Set while a sync runs. */
  progress?: { sent: number; toSend: number; received: number };
}

export interface Sync {
  state: StoreApi<SyncState>;
  /** Rereads the state from the device. */
  refresh(): Promise<void>;
  /** Drops this link's token if the error says that the server no longer knows it. */
  signOutIfRefused(link: Link, error: unknown): Promise<void>;
  /** Resolves with the server's reason for each record that it refused, or null if sync is off. */
  run(): Promise<string[] | null>;
}

interface Round {
  link: Link;
  token: string;
  ids: string[];
  refused: Map<string, string>;
  /** The edits that no server had before this sync. */
  unsent: Set<string>;
}

interface Flight {
  since: Cursor["since"];
  leftAt: number;
  sent: Row[];
  answer: Promise<Answer>;
}

/** A request leaves only once the event loop turns. Timers can stall in the background, hence the race. */
const onItsWay = (flight: Promise<unknown>): Promise<unknown> =>
  Promise.race([flight.catch(() => undefined), new Promise((resolve) => setTimeout(resolve))]);

/** The smallest correction that puts the server's time between a request's leaving and its answer. */
const leastOffset = (serverTime: number, leftAt: number, answeredAt: number): number =>
  serverTime - Math.min(Math.max(serverTime, leftAt), answeredAt);

export function createSync(
  planner: Planner,
  { api, storage, secrets, exclusively, now }: SyncServices,
): Sync {
  const state = createStore<SyncState>(() => ({
    signedIn: false,
    hasLostToken: false,
    waiting: 0,
  }));
  const isOn = (): boolean => planner.flags.state.getState().syncEnabled;
  let pageSize = PAGE_BYTES;
  let unsettled = true;
  let mayHaveTwins = true;
  let clockOffset = 0;

  async function readStanding(): Promise<Partial<Round> & Pick<Round, "ids">> {
    const [link, ids] = await storage.transact(
      async (transaction) => [await readLink(transaction), await transaction.changedIds()] as const,
    );
    const token = await tokenFor(secrets, link);
    state.setState({
      email: link?.email,
      signedIn: token !== undefined,
      hasLostToken: isOn() && token === undefined,
      waiting: ids.length,
    });
    return { link, token, ids };
  }

  async function signOutIfRefused(link: Link, error: unknown): Promise<void> {
    if (!failedAs("unauthorised", error) || !(await tokenFor(secrets, link))) return;
    await dropToken(secrets);
    state.setState({ signedIn: false, hasLostToken: isOn() });
  }

  async function send({ link, token }: Round, cursor: Cursor, rows: Row[]): Promise<Answer> {
    const pageBytes = pageSize;
    try {
      return await api.sync(
        token,
        pageBytes < PAGE_BYTES ? { ...cursor, pageBytes } : cursor,
        rows.map(({ body }) => body),
      );
    } catch (error) {
      // So that even the slowest link gets somewhere at the next try.
      if (failedAs("slow", error)) pageSize = Math.max(pageBytes / 4, SMALLEST_PAGE);
      await signOutIfRefused(link, error);
      throw error;
    }
  }

  function begin(round: Round, cursor: Cursor, sent: Row[]): Flight {
    const answer = send(round, cursor, sent);
    // Nothing waits for a flight that is dropped.
    answer.catch(() => undefined);
    return { since: cursor.since, leftAt: now(), sent, answer };
  }

  /** Sends and fetches page after page. Gives the last reply, or nothing if it was interrupted. */
  async function exchangePages(round: Round): Promise<SyncReply | undefined> {
    let progress = { sent: 0, toSend: round.ids.length, received: 0 };
    state.setState({ progress });
    const { nextPage, keepToDeletes } = outboxOf(storage, round.ids, pageSize);

    let flight = begin(round, round.link, await nextPage());
    let early: Flight | undefined;
    for (;;) {
      const { sent, leftAt, answer } = flight;
      const [{ outline, read }, upcoming] = await Promise.all([answer, nextPage()]);
      if (outline.now) clockOffset = leastOffset(Date.parse(outline.now), leftAt, now());
      const noRoom = outline.rejected?.find(({ full }) => full);
      if (noRoom) keepToDeletes((id) => round.refused.set(id, noRoom.reason));
      const finished = !outline.more && upcoming.length === 0;
      const goesOn = !finished && !outline.reset && isOn();
      // The next page travels while this one is stored, and in a download so does the one after it.
      // If the round ends first, they are dropped.
      if (goesOn) {
        const next = cursorAfter(outline);
        const ahead = upcoming.length === 0 && now() - leftAt < QUICK && outline.ahead;
        flight = early?.since === next.since ? early : begin(round, next, upcoming);
        early = ahead ? begin(round, { ...next, since: ahead }, []) : undefined;
        await onItsWay(flight.answer);
      }
      const reply = read();
      const outcome = await planner.write(
        (writing) => storeReply(writing, round.link, sent, reply),
        { unseen: true },
      );

      outcome.refused.forEach((reason, id) => round.refused.set(id, reason));
      for (const { id, ownEdit } of sent) if (ownEdit === "unsent") round.unsent.add(id);
      unsettled ||= sent.length + reply.changes.length > 0;
      mayHaveTwins ||= reply.changes.length > 0;
      // A backup may hold the stamps that were too late, and must not seem to know what comes now.
      if (outcome.restamped) await planner.renewDeviceId();
      progress = {
        ...progress,
        sent: progress.sent + sent.length,
        received: progress.received + reply.changes.length,
      };
      state.setState({ progress });
      if (outcome.interrupted) return undefined;
      if (!goesOn) return finished ? reply : undefined;
    }
  }

  /** What can be decided only once the device has all that the account has. */
  async function settle(before: Studio, unsent: ReadonlySet<string>): Promise<void> {
    await planner.showUnseen();
    await reviveWhatIsNeeded(planner, { before, unsent });
    if (mayHaveTwins) await foldTwins(planner);
    mayHaveTwins = false;
    await planner.write(async (writing) => {
      await forgetLastCopies(writing);
      await settleSettings(writing, planner.earliestStamp());
    });
    unsettled = false;
  }

  async function runRounds(): Promise<string[] | null> {
    const refused = new Map<string, string>();
    const [before, unsent] = [planner.state.getState().studio, new Set<string>()];
    let last: SyncReply | undefined;
    for (let count = 0; ; count++) {
      const { link, token, ids: waiting } = await readStanding();
      if (!link || !token || !isOn()) return null;
      const ids = waiting.filter((id) => !refused.has(id));
      if ((last && ids.length === 0) || count === MOST_ROUNDS) break;
      if (hasDamage(planner)) await holdBackDamaged(storage, ids);
      last = await exchangePages({ link, token, ids, refused, unsent });
      // Only a reload can tell which garbled rows the download has replaced.
      if (last && !link.since && planner.state.getState().garbledRows > 0) await planner.open();
      if (last && (unsettled || !link.since)) await settle(before, unsent);
    }
    if (!last) throw new ServerFailure("refused", "The sync server keeps starting over.");
    await planner.flags.set({
      lastSyncAt: last.now ?? last.serverTime,
      clockOffset,
      ...(state.getState().waiting === 0 && { onlyHereSince: null }),
    });
    return [...refused.values()];
  }

  return {
    state,
    signOutIfRefused,
    refresh: async () => void (await readStanding()),
    run: () =>
      exclusively(() =>
        runRounds().finally(async () => {
          await planner.showUnseen();
          state.setState({ progress: undefined });
        }),
      ),
  };
}
