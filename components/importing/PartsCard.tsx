import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import type { PartChoices } from "@/domain/importing/importFile";
import type { Part } from "@/domain/importing/source";
import { counted, spoken } from "@/utils/text";

import { LinkButton } from "../LinkButton";
import { RowSection } from "../Section";
import { TickRow } from "../TickRow";
import { ColumnsCard, type ColumnsProps, ColumnsSheet } from "./ColumnsCard";

interface PartsCardProps {
  parts: PartChoices[];
  onChange(part: Part, patch: Partial<PartChoices>): void;
}

function contentOf({ part, taken, layout }: PartChoices): string {
  if (part.format !== "spreadsheet")
    return counted(part.parsed.entries.length, part.format === "calendar" ? "event" : "contact");
  return spoken(counted(part.table.rows.length, "row"), taken && `read as ${layout?.subject}`);
}

/** The choice of a workbook's sheets or a zip's files, and of each table's columns. */
export function PartsCard({ parts, onChange }: PartsCardProps): ReactElement | undefined {
  const [opened, setOpened] = useState<Part>();

  function columnsOf({ part, layout }: Partial<PartChoices> = {}): ColumnsProps | undefined {
    return part?.format === "spreadsheet" && layout
      ? { table: part.table, layout, onChange: (next) => onChange(part, { layout: next }) }
      : undefined;
  }

  const columns = columnsOf(parts.find(({ part }) => part === opened || parts.length === 1));
  if (parts.length === 1) return columns && <ColumnsCard {...columns} />;
  return (
    <>
      <RowSection title="In this file">
        {parts.map((choices) => (
          <TickRow
            key={choices.part.name}
            title={choices.part.name}
            detail={contentOf(choices)}
            ticked={choices.taken}
            onChange={(taken) => onChange(choices.part, { taken })}
          >
            {choices.layout && choices.taken && (
              <View style={styles.link}>
                <LinkButton
                  label="Columns"
                  spokenAs={spoken("Columns", choices.part.name)}
                  onPress={() => setOpened(choices.part)}
                />
              </View>
            )}
          </TickRow>
        ))}
      </RowSection>
      {columns && (
        <ColumnsSheet {...columns} offersLeftovers onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { paddingRight: space.sm } });
