import { type ReactElement, useState } from "react";

import { type Column, COLUMNS, columnsFor, withMeaning } from "@/domain/importing/columns";
import { headingOf, type Layout, meaningsIn } from "@/domain/importing/layout";
import type { Table } from "@/domain/importing/table";
import { excerpt } from "@/utils/text";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { Segments } from "../Segments";
import { Sheet } from "../Sheet";
import { TickRow } from "../TickRow";

const SUBJECTS = { clients: "Clients", shoots: "Shoots" };

export interface ColumnsProps {
  table: Table;
  layout: Layout;
  onChange(layout: Layout): void;
}

interface FilledColumn {
  position: number;
  heading: string;
  example: string;
  meaning: Column | null;
}

const labelOf = (column: Column | null): string => (column ? COLUMNS[column].label : "Not used");

function filledColumns(table: Table, layout: Layout): FilledColumn[] {
  return meaningsIn(layout).flatMap((meaning, position) => {
    const example = table.rows.find(({ cells }) => cells[position])?.cells[position];
    return example
      ? {
          position,
          meaning,
          heading: excerpt(headingOf(table, position), 40),
          example: excerpt(example, 40),
        }
      : [];
  });
}

function leftoversRow(
  columns: FilledColumn[],
  { layout, onChange }: ColumnsProps,
): ReactElement | null {
  const leftovers = columns.filter(({ meaning }) => !meaning).map(({ heading }) => heading);
  if (leftovers.length === 0) return null;
  return (
    <TickRow
      title="Add the other columns to the notes"
      detail={excerpt(leftovers.join(", "))}
      ticked={layout.leftoversToNotes}
      onChange={(leftoversToNotes) => onChange({ ...layout, leftoversToNotes })}
    />
  );
}

interface ColumnsSheetProps extends ColumnsProps {
  /** For a table that has no card of its own to offer this. */
  offersLeftovers?: boolean;
  onClose(): void;
}

export function ColumnsSheet({
  table,
  layout,
  onChange,
  offersLeftovers,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const [changing, setChanging] = useState<FilledColumn>();
  if (changing) {
    return (
      <Sheet
        title={changing.heading}
        subtitle={changing.example}
        onClose={() => setChanging(undefined)}
      >
        <ChipGroup label="What this column holds">
          {[...columnsFor(layout.subject), null].map((column) => (
            <ChoiceChip
              key={column}
              label={labelOf(column)}
              chosen={column === changing.meaning}
              onPress={() => {
                onChange({
                  ...layout,
                  mapping: withMeaning(layout.mapping, changing.position, column),
                });
                setChanging(undefined);
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
    );
  }
  const columns = filledColumns(table, layout);
  return (
    <Sheet title="Columns" subtitle="Tap one to say what it holds." onClose={onClose}>
      <Segments
        label="The rows are"
        options={SUBJECTS}
        value={layout.subject}
        onChange={(subject) => onChange({ ...layout, subject })}
      />
      <RowCard>
        {columns.map((column) => (
          <IconRow
            key={column.position}
            icon={column.meaning ? "checkmark" : "remove"}
            title={column.heading}
            detail={column.example}
            value={labelOf(column.meaning)}
            onPress={() => setChanging(column)}
          />
        ))}
        {offersLeftovers && leftoversRow(columns, { table, layout, onChange })}
      </RowCard>
    </Sheet>
  );
}

export function ColumnsCard(props: ColumnsProps): ReactElement {
  const { table, layout } = props;
  const [open, setOpen] = useState(false);
  const columns = filledColumns(table, layout);
  const used = columns.filter(({ meaning }) => meaning);
  return (
    <>
      <RowCard>
        <IconRow
          icon="grid"
          title="Columns"
          detail={`Read as ${layout.subject}, using ${used.length} of ${columns.length}`}
          onPress={() => setOpen(true)}
        />
        {leftoversRow(columns, props)}
      </RowCard>
      {open && <ColumnsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
