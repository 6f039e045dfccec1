import { PICTURES_READY, SEE_YOU_SOON } from "../messages/builtInMessages";
import type { ItemContent } from "./items";

const WEEK = 7;

const step = (dueDays: number, text: string, message?: { id: string }): ItemContent => ({
  text,
  dueDays,
  ...(message && { messageId: message.id }),
});

const kit = (...texts: string[]): ItemContent[] => texts.map((text) => ({ text }));

const CHARGE = step(-1, "Charge batteries and format cards");
const BACK_UP = step(1, "Back up the cards to two places");

/** By the id of a starter checklist. Each reads as the job goes: prepare, pack, deliver. */
export const SUGGESTED_ITEMS: ReadonlyMap<string, { typeId: string; items: ItemContent[] }> =
  new Map(
    Object.entries({
      "checklist-wedding": {
        typeId: "type-wedding",
        items: [
          step(-6 * WEEK, "Ask for the timeline and family groups"),
          step(-3 * WEEK, "Scout the venue and plan for rain"),
          step(-2 * WEEK, "Call about the last details"),
          step(-3, "Confirm the time and place", SEE_YOU_SOON),
          CHARGE,
          ...kit(
            "Two bodies, with their clocks in step",
            "24–70 mm and 70–200 mm",
            "A fast prime, and a macro for the rings",
            "Two flashes, triggers and a stand",
            "Spare batteries and cards",
            "Timeline and family groups, on paper",
            "Clear umbrellas",
            "Wooden hanger, safety pins and tape",
            "Water, snacks and spare shoes",
          ),
          BACK_UP,
          step(2, "Send a sneak peek"),
          step(2 * WEEK, "Finish culling"),
          step(6 * WEEK, "Send the gallery", PICTURES_READY),
          step(8 * WEEK, "Offer an album and ask for a review"),
        ],
      },
      "checklist-portrait": {
        typeId: "type-portrait",
        items: [
          step(-WEEK, "Send advice on what to wear"),
          step(-2, "Check the weather and confirm", SEE_YOU_SOON),
          CHARGE,
          ...kit(
            "Camera and a spare body",
            "35 mm and 85 mm",
            "Reflector, and a flash with a softbox",
            "Spare batteries and cards",
            "Blanket and a folding stool",
            "Comb, clips, wipes and a lint roller",
          ),
          BACK_UP,
          step(2, "Send a sneak peek"),
          step(2 * WEEK, "Send the gallery", PICTURES_READY),
          step(3 * WEEK, "Offer prints and ask for a review"),
        ],
      },
      "checklist-corporate-event": {
        typeId: "type-corporate-event",
        items: [
          step(-2 * WEEK, "Agree the brief, usage and deadline"),
          step(-WEEK, "Get the agenda and who must be pictured"),
          step(-WEEK, "Ask for billing details and an order number"),
          step(-2, "Confirm access, parking and a contact", SEE_YOU_SOON),
          CHARGE,
          ...kit(
            "Two bodies, tested for flicker",
            "16–35 mm, 24–70 mm and 70–200 mm",
            "Flash with a bounce card",
            "Spare batteries and cards",
            "Laptop and card reader",
            "Agenda and shot list",
            "ID and proof of insurance",
          ),
          BACK_UP,
          step(1, "Send highlights for press and social"),
          step(5, "Send the gallery", PICTURES_READY),
          step(4 * WEEK, "Ask about their next event"),
        ],
      },
      "checklist-other": {
        typeId: "type-other",
        items: [
          step(-WEEK, "Agree the shot list and usage"),
          step(-2, "Confirm the time and place", SEE_YOU_SOON),
          CHARGE,
          ...kit(
            "Camera and a spare body",
            "Lenses and a cleaning cloth",
            "Lights, stands and a tripod",
            "Spare batteries and cards",
            "Tape, clamps and a grey card",
            "Release forms",
          ),
          BACK_UP,
          step(2 * WEEK, "Send the gallery", PICTURES_READY),
          step(3 * WEEK, "Ask for a review"),
        ],
      },
    }),
  );
