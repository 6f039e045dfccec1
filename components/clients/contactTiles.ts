import { dialLink, mailLink } from "@/domain/clients/contactLinks";
import type { Client } from "@/domain/records";
import { opener } from "@/store/handOver";

import type { Tile } from "../ActionTiles";

export const contactTiles = ({ phone, email }: Pick<Client, "phone" | "email"> = {}): Tile[] => [
  { label: "Call", icon: "call", onPress: opener(dialLink("tel", phone)) },
  { label: "Message", icon: "chatbubble", onPress: opener(dialLink("sms", phone)) },
  { label: "E-mail", icon: "mail", onPress: opener(email && mailLink(email)) },
];
