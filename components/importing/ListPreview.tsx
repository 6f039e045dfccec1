import { type ReactElement, type ReactNode, useMemo, useState } from "react";

import { guessLayout } from "@/domain/importing/layout";
import { likenessRemark } from "@/domain/importing/likeness";
import type { GivenAnswers, ParsedEntry, ParsedFile } from "@/domain/importing/parsedFile";
import { isOnBookedDay } from "@/domain/importing/plan";
import { readSpreadsheet } from "@/domain/importing/spreadsheet";
import type { Table } from "@/domain/importing/table";
import { useFormats } from "@/hooks/useFormats";
import type { Import, ListSource } from "@/hooks/useImport";
import { useImportChoices } from "@/hooks/useImportChoices";
import { useStudio } from "@/hooks/usePlanner";
import { planner } from "@/store/planner";
import { counted, withCommas } from "@/utils/text";

import { Warnings } from "../Callout";
import { CardList } from "../CardList";
import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { Caption } from "../Txt";
import { ColumnsCard } from "./ColumnsCard";
import { EntryRow } from "./EntryRow";
import { ImportQuestionCard } from "./ImportQuestionCard";
import { PreviewIntro } from "./PreviewIntro";

/** Further questions appear as these are answered. */
const QUESTIONS_AHEAD = 5;

interface ListPreviewProps {
  flow: Import;
  name: string;
  source: ListSource;
}

interface Answering extends ListPreviewProps {
  answers: GivenAnswers;
  setAnswers(answers: GivenAnswers): void;
}

function Entries({
  flow,
  name,
  source,
  answers,
  setAnswers,
  parsed,
  children,
}: Answering & { parsed: ParsedFile | Promise<ParsedFile>; children?: ReactNode }): ReactElement {
  const studio = useStudio();
  const isCalendar = source.format === "calendar";
  const hasTicks = source.format !== "spreadsheet";
  const choices = useImportChoices(parsed, answers, {
    isCalendar,
    storing: flow.progress !== undefined,
  });
  if (!choices) return <Caption centered>Reading…</Caption>;
  const { leftOut, known, fresh, wanted, tick, questions, additions, edit, upToDate } = choices;
  const firstOpen = questions.findIndex(({ id }) => !answers[id]);

  function remarkOn(entry: ParsedEntry): string | undefined {
    if (entry.kind === "client") return likenessRemark(entry.client, known.has(entry), studio);
    return isCalendar && !known.has(entry) && isOnBookedDay(entry, studio)
      ? "You already have a shoot on this day."
      : undefined;
  }

  function renderRow(entry: ParsedEntry): ReactElement {
    const isChoice = hasTicks && entry.kind !== "nothing" && !known.has(entry);
    const onChange = (ticked: boolean): void => tick([entry], ticked);
    return (
      <EntryRow
        entry={entry}
        remark={remarkOn(entry)}
        tick={isChoice ? { ticked: wanted.has(entry), onChange } : undefined}
      />
    );
  }

  return (
    <CardList
      intro={
        <PreviewIntro
          flow={flow}
          fileName={name}
          headline={additions ? `Adds ${additions}` : "Nothing to add"}
          facts={[
            isCalendar &&
              fresh.length > 0 &&
              "Each ticked event becomes a shoot, and its title names the client. Untick those that aren't shoots.",
            known.size > 0 && `${counted(known.size, "is", "are")} already here.`,
            leftOut.length > 0 &&
              `${withCommas(leftOut.length)} can't be read, and will be left out.`,
            ...choices.remarks,
          ]}
          obstacle={
            firstOpen >= 0
              ? "Answer what is asked above first."
              : additions && upToDate
                ? undefined
                : ""
          }
          work={async (onProgress) => ({
            what: additions,
            undo: await planner.apply(edit, onProgress),
          })}
        >
          <Warnings sentences={choices.warnings ?? []} />
          {children}
          {questions
            .slice(0, firstOpen < 0 ? undefined : firstOpen + QUESTIONS_AHEAD)
            .map((asked) => (
              <ImportQuestionCard
                key={asked.id}
                {...asked}
                chosen={answers[asked.id]}
                onAnswer={(answer) => setAnswers({ ...answers, [asked.id]: answer })}
              />
            ))}
          {hasTicks && fresh.length > 1 && (
            <Row apart>
              <LinkButton label="Tick all" onPress={() => tick(fresh, true)} />
              <LinkButton label="Tick none" onPress={() => tick(fresh, false)} />
            </Row>
          )}
        </PreviewIntro>
      }
      items={[...leftOut, ...fresh, ...known]}
      headingOf={(entry) =>
        entry.kind === "nothing" ? "Can't be read" : known.has(entry) ? "Already here" : "New"
      }
      renderRow={renderRow}
    />
  );
}

function TableEntries({ table, ...props }: Answering & { table: Table }): ReactElement {
  const formats = useFormats();
  const [layout, setLayout] = useState(() => guessLayout(table));
  const parsed = useMemo(
    () => readSpreadsheet(table, layout, props.answers, formats),
    [table, layout, props.answers, formats],
  );
  return (
    <Entries {...props} parsed={parsed}>
      <ColumnsCard table={table} layout={layout} onChange={setLayout} />
    </Entries>
  );
}

/** The preview of contacts, a calendar or a spreadsheet. */
export function ListPreview(props: ListPreviewProps): ReactElement {
  const [answers, setAnswers] = useState<GivenAnswers>({});
  const { source } = props;
  const answering = { ...props, answers, setAnswers };
  return source.format === "spreadsheet" ? (
    <TableEntries {...answering} table={source.table} />
  ) : (
    <Entries {...answering} parsed={source.parsed} />
  );
}
