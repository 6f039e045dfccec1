import type { ReactElement } from "react";

import { zoneChoices, zoneOf } from "@/domain/places/borders";
import { zoneInWords } from "@/domain/places/zones";
import type { Coordinates } from "@/domain/records";
import { useToday } from "@/hooks/useClock";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { Stack } from "../Stack";
import { Caption } from "../Txt";

interface ZoneChipsProps {
  place: Coordinates;
  onChoose(place: Coordinates): void;
}

/** Shows only where the place could keep more than one clock. */
export function ZoneChips({ place, onChoose }: ZoneChipsProps): ReactElement | null {
  const today = useToday();
  const choices = zoneChoices(place, today);
  if (choices.length === 0) return null;
  const current = zoneOf(place, today);
  return (
    <Stack gap="sm">
      <Caption>Which time do the clocks keep there?</Caption>
      <ChipGroup label="Time zone">
        {choices.map((zone) => (
          <ChoiceChip
            key={zone}
            label={zoneInWords(zone)}
            chosen={zone === current}
            onPress={() => onChoose({ ...place, zone })}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
