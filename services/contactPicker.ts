import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";

import { Refusal } from "@/domain/edits";
import type { PersonDetails } from "@/domain/importing/person";
import { sortedBy } from "@/utils/collections";

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

/** Undefined where there is no such picker. It resolves with nothing if the user backs out. */
export const pickContact: (() => Promise<PersonDetails | undefined>) | undefined = async () => {
  // The picker gives only an id, and reading by it takes the permission.
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) {
    throw new Refusal(
      "Shutterday may not read your contacts. Allow it in the phone's settings, or type the details.",
    );
  }
  const details = await (
    await Contact.presentPicker()
  )
    ?.getDetails(FIELDS)
    .catch((error: unknown) => {
      if (accessPrivileges !== "limited") throw error;
      throw new Refusal(
        "Shutterday may read only some contacts. Add this one in the phone's settings, or type the details.",
      );
    });
  if (!details) return undefined;
  const phones = sortedBy(details.phones, ({ label }) =>
    /mobil|cell|iphone/i.test(label ?? "") ? 0 : 1,
  );
  return {
    names: [details.fullName ?? ""],
    company: details.company ?? "",
    phones: phones.map(({ number }) => number ?? ""),
    emails: details.emails.map(({ address }) => address ?? ""),
    socials: [],
    notes: [],
  };
};
