import type { ClientForm } from "../clients/clientForm";
import { clientsNamed } from "../clients/clientList";
import type { Studio } from "../studio";

/** What the preview says of a contact who has the name of a client. An import changes no client. */
export function likenessRemark(
  client: ClientForm,
  isHere: boolean,
  studio: Studio,
): string | undefined {
  const namesakes = clientsNamed(studio, client.name);
  if (namesakes.length === 0) return undefined;
  if (!isHere) return "You already have a client of this name. This adds another.";
  const isMissing = (detail: "phone" | "email"): boolean =>
    Boolean(client[detail]) && namesakes.every((other) => !other[detail]);
  if (isMissing("phone")) return "Your client stays without this phone number.";
  return isMissing("email") ? "Your client stays without this e-mail address." : undefined;
}
