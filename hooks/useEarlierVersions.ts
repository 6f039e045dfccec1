import type { EarlierVersion } from "@/domain/sync/versions";
import { sortedBy } from "@/utils/collections";

import { useSync } from "./useSync";

/** Of one record, or of all. Last replaced first. */
export function useEarlierVersions(recordId?: string): EarlierVersion[] {
  const versions = useSync("versions").filter(
    ({ record }) => recordId === undefined || record.id === recordId,
  );
  return sortedBy(versions, ({ replacedAt }) => replacedAt).reverse();
}
