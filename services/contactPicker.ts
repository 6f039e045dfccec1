// The main entry's picker gives only an id, and reading by that takes access to every contact.
import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { Refusal } from "@/domain/edits";
import type { PersonDetails } from "@/domain/importing/person";
import { sortedBy } from "@/utils/collections";

/** What the library calls a contact with no name on Android. */
const NO_NAME = "null null";

/** On iOS the picker saves the contact's photo, which the app has no use for. */
function dropPickedPhoto(): void {
  const photos = new Directory(Paths.cache, "Contacts");
  if (photos.exists) photos.delete();
}

/** Undefined where there is no such picker. It resolves with nothing if the user backs out. */
export const pickContact: (() => Promise<PersonDetails | undefined>) | undefined = async () => {
  // iOS hands over the one contact. On Android the library looks it up in the address book.
  if (Platform.OS === "android" && !(await requestPermissionsAsync()).granted) {
    throw new Refusal(
      "Shutterday may not read your contacts. Allow it in the phone's settings, or type the details.",
    );
  }
  const contact = await presentContactPickerAsync();
  if (!contact) return undefined;
  if (contact.imageAvailable) dropPickedPhoto();
  const phones = sortedBy(contact.phoneNumbers ?? [], ({ label }) =>
    /mobil|cell|iphone/i.test(label ?? "") ? 0 : 1,
  );
  return {
    names: [contact.name === NO_NAME ? "" : (contact.name ?? "")],
    company: contact.company ?? "",
    phones: phones.map(({ number }) => number ?? ""),
    emails: (contact.emails ?? []).map(({ email }) => email ?? ""),
    socials: [],
    notes: [],
  };
};
