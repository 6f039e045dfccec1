import { clientNameOf } from "../clients/clientList";
import type { Formats } from "../formats";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { appointmentsOf } from "./schedule";
import { shootsOn } from "./shootList";
import { typeOf } from "./shootTypes";
import { overlap, type Span } from "./slots";
import { isActive } from "./status";

/** A stored shoot, or one that is being typed. */
export interface Booking {
  id: string;
  date: Day;
  slots: readonly Span[];
}

/** A sentence for each slot of another shoot that this booking runs into. Never a block. */
export function clashWarnings(studio: Studio, booking: Booking, formats: Formats): string[] {
  const others = shootsOn(studio, booking.date).filter(
    (shoot) => shoot.id !== booking.id && isActive(shoot),
  );
  return appointmentsOf(others)
    .filter(({ slot }) => booking.slots.some((own) => overlap(own, slot)))
    .map(({ shoot, slot }) => {
      const other = `${clientNameOf(studio, shoot)} (${typeOf(studio, shoot).name})`;
      return `Clashes with ${other}, ${formats.timeSpan(slot)}.`;
    });
}
