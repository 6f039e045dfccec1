import { fold } from "@/utils/text";

import { nameKey } from "../clients/clientList";
import { phoneKey } from "../clients/phones";
import { type Change, create, type Edit, remove, saveFields, update } from "../edits";
import type { Content, Person } from "../records";
import type { Studio } from "../studio";
import { ownPeopleOf, peopleOfClient } from "./people";
import { ownerIn, type PersonForm, personFromForm, type PersonTask } from "./personForm";

const detailsOf = ({ name, role, phone, birthday }: Person): Content<Person> => ({
  name,
  role,
  phone,
  birthday,
});

export function savePerson({ clientId, shoot, opened }: PersonTask, form: PersonForm): Edit {
  return (studio, { newId }) => {
    const isShoots = shoot && (ownerIn(form) === "shoot" || !studio.client.get(clientId));
    // The shoot may have got another client while the sheet was open. A child doesn't follow it.
    const owner = isShoots
      ? { clientId: undefined, shootId: shoot.id }
      : { clientId: opened?.clientId ?? clientId, shootId: undefined };
    const fields = { ...owner, ...personFromForm(form) };
    return [
      opened
        ? saveFields(opened, opened, { ...opened, ...fields })
        : create("person", newId(), fields),
    ];
  };
}

/** For a duplicate. One for another client gets nobody, since it won't have the same best man. */
export function copyPeople(
  originalId: string | undefined,
  shootId: string,
  clientId: string,
): Edit {
  return (studio, { newId }) => {
    const original = studio.shoot.get(originalId);
    if (original?.clientId !== clientId) return [];
    return ownPeopleOf(studio, original.id).map((person) =>
      create("person", newId(), { shootId, ...detailsOf(person) }),
    );
  };
}

const agree = (a = "", b = ""): boolean => !a || !b || fold(a) === fold(b);

const isSamePerson = (a: Person, b: Person): boolean =>
  nameKey(a.name) === nameKey(b.name) &&
  agree(a.role, b.role) &&
  agree(phoneKey(a.phone ?? ""), phoneKey(b.phone ?? "")) &&
  agree(a.birthday, b.birthday);

/** As two clients are merged, someone whom both have becomes one, unless their details differ. */
export function mergeSharedPeople(studio: Studio, keptId: string, otherId: string): Change[] {
  const ours = peopleOfClient(studio, keptId);
  return peopleOfClient(studio, otherId).flatMap((theirs) => {
    const same = ours.find((person) => isSamePerson(person, theirs));
    if (!same) return [];
    const filledIn = update(same, ({ role, phone, birthday }) => ({
      role: role ?? theirs.role,
      phone: phone ?? theirs.phone,
      birthday: birthday ?? theirs.birthday,
    }));
    return [filledIn, remove(theirs)];
  });
}
