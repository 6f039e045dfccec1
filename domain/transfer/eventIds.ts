/** The same at every export, so that a calendar updates the event instead of doubling it. */
export const eventUid = (shootId: string, slotId: string): string =>
  `${shootId}/${slotId}@shutterday`;

export const shootIdInUid = (uid = ""): string | undefined =>
  /^(.+)\/[^/]*@shutterday$/.exec(uid)?.[1];
