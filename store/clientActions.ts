import { deleteClient } from "@/domain/clients/clientEdits";
import { enquiriesOfClient } from "@/domain/enquiries/enquiries";
import { peopleOfClient } from "@/domain/people/people";
import type { Client } from "@/domain/records";
import { shootsOfClient } from "@/domain/shoots/shootList";
import { cashWarning, paymentsOfClient } from "@/domain/statistics/cash";
import { counted, listed } from "@/utils/text";

import { currentFormats } from "./formats";
import { perform } from "./perform";
import { currentStudio } from "./planner";
import { ask, askToConfirm } from "./questions";

/** Asks first, and what is to become of the shoots. Resolves with whether the client is gone. */
export async function askAndDeleteClient(client: Client): Promise<boolean> {
  const shoots = shootsOfClient(currentStudio(), client.id);
  const warning = cashWarning(paymentsOfClient(currentStudio(), client.id), currentFormats());
  const people = peopleOfClient(currentStudio(), client.id).map(({ name }) => name);
  const asked = enquiriesOfClient(currentStudio(), client.id).length;
  const along =
    (people.length > 0 ? ` Their people are deleted with them: ${listed(people)}.` : "") +
    (asked > 0 ? ` ${counted(asked, "enquiry goes", "enquiries go")} with them.` : "");
  const title = `Delete ${client.name}?`;
  const choice =
    shoots.length === 0
      ? await ask({
          title,
          message: `This client has no shoots.${along}`,
          answers: [{ value: { withShoots: false }, label: "Delete", destroys: true }],
        })
      : await ask({
          title,
          message: `This client has ${counted(shoots.length, "shoot")}. Shoots that you keep will show “Deleted client”.${along}${warning && `\n\nDeleting them takes their payments along.${warning}`}`,
          answers: [
            { value: { withShoots: false }, label: "Keep shoots" },
            { value: { withShoots: true }, label: "Delete shoots too", destroys: true },
          ],
        });
  return choice ? perform(deleteClient(client, choice), "Client deleted") : false;
}

export function confirmMerge(kept: Client, other: Pick<Client, "id" | "name">): Promise<boolean> {
  const { length } = shootsOfClient(currentStudio(), other.id);
  return askToConfirm({
    title: `Merge ${other.name || "this client"} into ${kept.name}?`,
    message: `${kept.name} gets ${length > 0 ? `their ${counted(length, "shoot")} and ` : ""}their details. Where the two differ, the other goes into the notes.`,
    label: "Merge",
  });
}
