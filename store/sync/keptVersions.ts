import type { EarlierVersion } from "@/domain/sync/versions";
import type { Transaction } from "@/services/storage/recordStorage";

const PREFIX = "version ";

const keyOf = ({ record }: EarlierVersion): string =>
  PREFIX + JSON.stringify([record.id, record.updatedAt]);

export const readVersions = (transaction: Transaction): Promise<EarlierVersion[]> =>
  transaction.readMetadata(PREFIX);

export function keepVersions(transaction: Transaction, versions: EarlierVersion[]): Promise<void> {
  return transaction.writeMetadata(
    Object.fromEntries(versions.map((version) => [keyOf(version), version])),
  );
}

export function forgetVersions(
  transaction: Transaction,
  versions: EarlierVersion[],
): Promise<void> {
  return transaction.writeMetadata(
    Object.fromEntries(versions.map((version) => [keyOf(version), undefined])),
  );
}
