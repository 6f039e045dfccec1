import type { Envelope } from "../records";
import type { Studio } from "../studio";

/** It is "begun" once one of its offers has been taken up on this device. */
export type WelcomeStage = "new" | "begun" | "dismissed";

export type WelcomeOffer = "import" | "prices" | "signIn";

/** Clients and shoots together. */
const OUTGROWN_AT = 10;

const isImported = (record: Envelope): boolean =>
  "importKey" in record && Boolean(record.importKey);

/** What a newcomer has yet to set up. Nothing, for someone who has settled in. */
export function welcomeOffers(
  studio: Studio,
  stage: WelcomeStage,
  canSignIn: boolean,
): WelcomeOffer[] {
  const [clients, shoots] = [studio.client.rows(), studio.shoot.rows()];
  const cameFull = stage === "new" && clients.length + shoots.length >= OUTGROWN_AT;
  if (stage === "dismissed" || cameFull) return [];
  // An import doesn't take the other offers away, and a delete doesn't bring them back.
  const live = [...clients, ...shoots];
  const deleted = studio.trash.rows().filter(({ kind }) => kind === "client" || kind === "shoot");
  if ([...live, ...deleted].filter((record) => !isImported(record)).length >= OUTGROWN_AT)
    return [];
  const offers: WelcomeOffer[] = [];
  if (!live.some(isImported)) offers.push("import");
  if (studio.package.rows().length === 0) offers.push("prices");
  if (canSignIn) offers.push("signIn");
  return offers;
}
