// A browser has no address book to pick from.
export const pickContact = undefined;
