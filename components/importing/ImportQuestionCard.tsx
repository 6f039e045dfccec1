import type { ReactElement } from "react";

import type { ImportQuestion } from "@/domain/importing/parsedFile";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { FlatCard } from "../FlatCard";
import { Stack } from "../Stack";
import { Txt } from "../Txt";

interface ImportQuestionCardProps extends ImportQuestion {
  chosen: string | undefined;
  onAnswer(answer: string): void;
}

export function ImportQuestionCard({
  question,
  answers,
  chosen,
  onAnswer,
}: ImportQuestionCardProps): ReactElement {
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
