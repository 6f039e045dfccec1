import type { ReactElement } from "react";

import {
  answersFor,
  type ImportPreview,
  withAnswer,
  withPart,
  withTicks,
} from "@/domain/importing/importFile";
import { isTicked, type Outcome, type PreviewRow } from "@/domain/importing/previewRows";
import type { Import, ListSource } from "@/hooks/useImport";
import { useImportChoices } from "@/hooks/useImportChoices";
import { askAboutImport } from "@/store/importQuestions";
import { planner } from "@/store/planner";
import { groupBy } from "@/utils/collections";
import { capitalised, counted, spoken, withCommas } from "@/utils/text";

import { Warnings } from "../Callout";
import { CardList } from "../CardList";
import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { Caption } from "../Txt";
import { EntryRow } from "./EntryRow";
import { ImportQuestionCard } from "./ImportQuestionCard";
import { PartsCard } from "./PartsCard";
import { PreviewIntro } from "./PreviewIntro";

/** Further questions appear as these are answered. */
const QUESTIONS_AHEAD = 5;

const HEADINGS: Record<Outcome, string> = {
  differs: "Different in the file",
  leftOut: "Can't be read",
  rough: "New, to check",
  fills: "To fill in",
  new: "New",
  here: "Already here",
};

interface ListPreviewProps {
  flow: Import;
  name: string;
  source: ListSource;
}

function factsOf(rows: Map<Outcome, PreviewRow[]>): (string | false)[] {
  const about = (outcome: Outcome, say: (count: number) => string): string | false =>
    rows.has(outcome) && say(rows.get(outcome)?.length ?? 0);
  return [
    (rows.get("new") ?? []).some(({ part }) => part.format === "calendar") &&
      "Each ticked event becomes a shoot, and its title names the client. Untick those that aren't shoots.",
    about("here", (count) => `${counted(count, "is", "are")} already here.`),
    about(
      "differs",
      (count) =>
        `${counted(count, "thing differs", "things differ")} from what you have. Tick below what should change.`,
    ),
    about(
      "rough",
      (count) =>
        `${counted(count, "shoot")} will wait in Needs attention, for a cell that can't be read.`,
    ),
    about("leftOut", (count) => `${withCommas(count)} can't be read, and will be left out.`),
  ];
}

async function storeImport(
  flow: Import,
  { additions, updates, changedShoots, edit }: ImportPreview,
): Promise<void> {
  const consequences = await askAboutImport(changedShoots);
  if (!consequences) return;
  await flow.store(async (onProgress) => ({
    what: [additions, updates && `changes to ${updates}`].filter(Boolean).join(", with "),
    undo: await planner.apply(
      async (studio, context) => [
        ...(await edit(studio, context)),
        ...consequences(studio, context),
      ],
      onProgress,
    ),
  }));
}

/** The preview of contacts, calendars and spreadsheets. */
export function ListPreview({ flow, name, source }: ListPreviewProps): ReactElement {
  const { choices, setChoices, preview, upToDate } = useImportChoices(
    source.parts,
    flow.progress !== undefined,
  );
  if (!preview) return <Caption centered>Reading…</Caption>;
  const { rows, questions, additions, updates } = preview;
  const byOutcome = groupBy(rows, ({ outcome }) => outcome);
  const [newTicks = [], offers = []] = (["new", "differs"] as const).map((outcome) =>
    byOutcome.get(outcome)?.flatMap(({ tick }) => tick ?? []),
  );
  const takesAllOffers = offers.every((tick) => isTicked(tick, choices.ticks));
  const firstOpen = questions.findIndex(({ chosen }) => !chosen);
  const headline = spoken(additions && `adds ${additions}`, updates && `updates ${updates}`);

  return (
    <CardList
      intro={
        <PreviewIntro
          flow={flow}
          fileName={name}
          headline={capitalised(headline || "nothing to add")}
          facts={[...factsOf(byOutcome), ...source.remarks, ...preview.remarks]}
          obstacle={
            firstOpen >= 0
              ? "Answer what is asked above first."
              : headline && upToDate
                ? undefined
                : ""
          }
          onImport={() => storeImport(flow, preview)}
        >
          <Warnings sentences={preview.warnings} />
          <PartsCard
            parts={choices.parts}
            onChange={(part, patch) => setChoices(withPart(choices, part, patch))}
          />
          {questions
            .slice(0, firstOpen < 0 ? undefined : firstOpen + QUESTIONS_AHEAD)
            .map((asked) => (
              <ImportQuestionCard
                key={asked.part.name + asked.id}
                {...asked}
                chosen={answersFor(choices, asked.part)[asked.id]}
                onAnswer={(answer) => setChoices(withAnswer(choices, asked, answer))}
              />
            ))}
          {newTicks.length > 1 && (
            <Row apart>
              <LinkButton
                label="Tick all"
                onPress={() => setChoices(withTicks(choices, newTicks, true))}
              />
              <LinkButton
                label="Tick none"
                onPress={() => setChoices(withTicks(choices, newTicks, false))}
              />
            </Row>
          )}
          {offers.length > 1 && (
            <Row>
              <LinkButton
                label={takesAllOffers ? "Take no change" : "Take every change"}
                onPress={() => setChoices(withTicks(choices, offers, !takesAllOffers))}
              />
            </Row>
          )}
        </PreviewIntro>
      }
      items={rows}
      headingOf={({ outcome, part }) =>
        outcome === "new" && source.parts.length > 1 ? `New in ${part.name}` : HEADINGS[outcome]
      }
      renderRow={({ tick, ...row }) => (
        <EntryRow
          {...row}
          tick={
            tick && {
              ticked: isTicked(tick, choices.ticks),
              onChange: (ticked) => setChoices(withTicks(choices, [tick], ticked)),
            }
          }
        />
      )}
    />
  );
}
