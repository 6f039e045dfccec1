import { onLines } from "@/utils/text";

import { greetingOf } from "../messages/greeting";
import type { Enquiry } from "../records";
import { settingsOf } from "../settings";
import type { Studio } from "../studio";

/** These paragraphs, between a greeting and the studio's name. */
export function letterTo(studio: Studio, { clientId }: Enquiry, ...paragraphs: string[]): string {
  const client = studio.client.get(clientId);
  const greeting = client ? `Hi ${greetingOf(client)},` : "Hello,";
  return onLines([greeting, ...paragraphs].join("\n\n"), settingsOf(studio).studioName);
}
