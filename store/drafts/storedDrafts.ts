import { type Draft, isDraft } from "@/domain/drafts/draft";
import type { Transaction } from "@/services/storage/recordStorage";

const PREFIX = "draft ";

export const writeDraft = (transaction: Transaction, draft: Draft): Promise<void> =>
  transaction.writeMetadata({ [PREFIX + draft.id]: draft });

export const removeDraft = (transaction: Transaction, id: string): Promise<void> =>
  transaction.writeMetadata({ [PREFIX + id]: undefined });

export async function missingRecords(transaction: Transaction, ids: string[]): Promise<string[]> {
  const stored = new Set((await transaction.read(ids)).map(({ id }) => id));
  return ids.filter((id) => !stored.has(id));
}

/** One that turns out to have been saved is removed instead. */
export async function readDraft(transaction: Transaction, id: string): Promise<Draft | undefined> {
  const stored = await transaction.readMetadata(PREFIX + id);
  const draft = stored.filter(isDraft).find((candidate) => candidate.id === id);
  if (!draft?.creates.length) return draft;
  if ((await missingRecords(transaction, draft.creates)).length > 0) return draft;
  await removeDraft(transaction, id);
  return undefined;
}

export async function readDrafts(transaction: Transaction, except: string[]): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const { id } of (await transaction.readMetadata(PREFIX)).filter(isDraft)) {
    const draft = !except.includes(id) && (await readDraft(transaction, id));
    if (draft) drafts.push(draft);
  }
  return drafts;
}
