// A browser gives the app no copies of what it downloads, prints or picks.
export const removeAllCopies = (): Promise<void> => Promise.resolve();
export const removeOldCopies = removeAllCopies;
