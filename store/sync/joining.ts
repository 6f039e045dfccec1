import { DAWN_OF_TIME, type EditStamp, type Envelope } from "@/domain/records";
import { isEnvelope } from "@/domain/recordShapes";
import { SETTING_NAMES, settingId } from "@/domain/settings";
import { mayBeChosen, settledSetting } from "@/domain/sync/accountSettings";
import { asIfMadeAt } from "@/domain/sync/stamps";

import { type Entry, storeNew, type Writing } from "../writing";

const OWN_SETTING = "own setting ";

const toSend = (record: Envelope): Entry => ({ record, changed: true, ownEdit: null });

async function readSettings(writing: Writing): Promise<Envelope[]> {
  const stored = await writing.get(SETTING_NAMES.map(settingId));
  return Array.from(stored.values(), ({ record }) => record);
}

/** As a device joins an account, its settings become older than any that the account has. */
export async function giveWayToAccount(writing: Writing): Promise<void> {
  const settings = await readSettings(writing);
  await writing.writeMetadata(
    Object.fromEntries(settings.filter(mayBeChosen).map((own) => [OWN_SETTING + own.id, own])),
  );
  await writing.put(settings.map((own) => toSend(asIfMadeAt(own, DAWN_OF_TIME))));
}

/** After a complete sync: the account gets those that it lacks, and the rest are reported. */
export async function settleSettings(writing: Writing, [now]: EditStamp): Promise<void> {
  const chosen = (await writing.readMetadata(OWN_SETTING)).filter(isEnvelope);
  const outcomes = (await readSettings(writing)).map((current) =>
    settledSetting(
      current,
      chosen.find(({ id }) => id === current.id),
      now,
    ),
  );
  const replacements = outcomes.flatMap(({ replacement }) => replacement ?? []);
  if (replacements.length > 0) await writing.put(replacements.map(toSend));
  await storeNew(
    writing,
    outcomes.flatMap(({ conflicts = [] }) => conflicts),
  );
  if (chosen.length > 0) await writing.dropMetadata(OWN_SETTING);
}
