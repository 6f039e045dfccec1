import type { ReactElement } from "react";

import type { OpenPoint } from "@/domain/importing/reading";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { FlatCard } from "../FlatCard";
import { Stack } from "../Stack";
import { Txt } from "../Txt";

interface OpenPointCardProps extends OpenPoint {
  chosen: string | undefined;
  onAnswer(answer: string): void;
}

export function OpenPointCard({
  question,
  answers,
  chosen,
  onAnswer,
}: OpenPointCardProps): ReactElement {
  return (
    <FlatCard>
      <Stack gap="snug">
        <Txt variant="strong">{question}</Txt>
        <ChipGroup label={question}>
          {Object.entries(answers).map(([answer, label]) => (
            <ChoiceChip
              key={answer}
              label={label}
              chosen={answer === chosen}
              onPress={() => onAnswer(answer)}
            />
          ))}
        </ChipGroup>
      </Stack>
    </FlatCard>
  );
}
