import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { compare, KIND_NAMES, titleOf } from "@/domain/describe";
import { bringBack, type EarlierVersion } from "@/domain/sync/versions";
import { useSurroundings } from "@/hooks/useSurroundings";
import { perform } from "@/store/perform";
import { capitalised, dotted } from "@/utils/text";

import { PillButton } from "../PillButton";
import { Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

export function VersionRow({ record, replacedAt }: EarlierVersion): ReactElement {
  const around = useSurroundings();
  const current = around.studio[record.kind].get(record.id);
  const differences = compare(record, current, around);
  const fate = current ? "Replaced" : "Deleted";
  return (
    <Stack gap="snug" style={styles.version}>
      <Stack>
        <Txt variant="strong">{titleOf(record, around)}</Txt>
        <Caption>
          {dotted(
            capitalised(KIND_NAMES[record.kind]),
            `${fate}: ${around.formats.moment(replacedAt, around.today)}`,
          )}
        </Caption>
      </Stack>
      {differences.map((difference) => (
        <Stack key={difference.label}>
          <Txt variant="inputLabel" color="quiet">
            {difference.label}
          </Txt>
          <Txt selectable>{`Earlier: ${difference.earlier || "nothing"}`}</Txt>
          {current && (
            <Txt selectable color="quiet">{`Now: ${difference.current || "nothing"}`}</Txt>
          )}
        </Stack>
      ))}
      {differences.length > 0 ? (
        <PillButton
          label="Bring back"
          onPress={() => perform(() => [bringBack(record)], "Earlier version brought back")}
        />
      ) : (
        <Caption>The same as the current version.</Caption>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ version: { padding: space.md } });
