import { type ReactElement, useState } from "react";

import { titleOf } from "@/domain/describe";
import type { TwinPair } from "@/domain/sync/twins/differences";
import { keepApart, mergeTwins, type Picks } from "@/domain/sync/twins/twinEdits";
import { choicesFor, twinsInWords } from "@/domain/sync/twins/twinsInWords";
import { useSurroundings } from "@/hooks/useSurroundings";
import { perform } from "@/store/perform";
import { withCommas } from "@/utils/text";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { Labelled } from "../form/Labelled";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";
import { SheetRow } from "../SheetRow";
import { Row } from "../Stack";
import { Caption } from "../Txt";

interface TwinsProps {
  pairs: TwinPair[];
}

/** Shows the first pair, and the next once that is settled. */
function TwinsSheet({ pairs, onClose }: TwinsProps & { onClose(): void }): ReactElement | null {
  const around = useSurroundings();
  const [picksById, setPicksById] = useState<Record<string, Picks>>({});
  const [pair] = pairs;
  if (!pair) return null;
  const { id } = pair.other;
  const picks = picksById[id] ?? {};

  return (
    <Sheet
      title="Imported twice"
      subtitle={titleOf(pair.kept, around)}
      onClose={onClose}
      pinned={
        <>
          <PillButton
            main
            label="Merge"
            onPress={() => perform(mergeTwins([pair], picksById), "Merged")}
          />
          <Row wrap>
            <PillButton
              grow
              label="Keep both"
              onPress={() => perform(keepApart(pair), "Both kept")}
            />
            {pairs.length > 1 && (
              <PillButton
                grow
                label={`Merge all ${withCommas(pairs.length)}`}
                onPress={() =>
                  perform(mergeTwins(pairs, picksById), "Merged, with the latest changes")
                }
              />
            )}
          </Row>
        </>
      }
    >
      {choicesFor(pair, around).map(({ about, label, likelier, ...words }) => (
        <Labelled key={about} label={label}>
          <ChipGroup label={label}>
            {(["kept", "other"] as const).map((side) => (
              <ChoiceChip
                key={side}
                label={words[side]}
                chosen={side === (picks[about] ?? likelier)}
                onPress={() => setPicksById({ ...picksById, [id]: { ...picks, [about]: side } })}
              />
            ))}
          </ChipGroup>
        </Labelled>
      ))}
      <Caption>Merging keeps the notes of both, and all that you added to either.</Caption>
    </Sheet>
  );
}

export function TwinsRow({ pairs }: TwinsProps): ReactElement {
  const around = useSurroundings();
  const [first, second] = pairs;
  return (
    <SheetRow
      icon="git-merge"
      title={twinsInWords(pairs)}
      detail={first && !second ? titleOf(first.kept, around) : "The copies differ"}
      renderSheet={(close) => <TwinsSheet pairs={pairs} onClose={close} />}
    />
  );
}
