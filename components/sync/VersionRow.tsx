import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { kindName } from "@/domain/describe";
import type { Conflict } from "@/domain/records";
import { conflictInWords } from "@/domain/sync/conflictInWords";
import { bringBackValue } from "@/domain/sync/earlierVersions";
import { useSurroundings } from "@/hooks/useSurroundings";
import { perform } from "@/store/perform";
import { capitalised, dotted } from "@/utils/text";

import { PillButton } from "../PillButton";
import { Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

export function VersionRow({ conflict }: { conflict: Conflict }): ReactElement {
  const around = useSurroundings();
  const { title, fate, differences } = conflictInWords(conflict, around);
  return (
    <Stack gap="snug" style={styles.version}>
      <Stack>
        <Txt variant="strong">{title}</Txt>
        <Caption>
          {dotted(
            capitalised(kindName(conflict.recordKind)),
            around.formats.moment(conflict.enteredAt, around.today),
          )}
        </Caption>
      </Stack>
      {fate ? <Txt>{`${fate}.`}</Txt> : null}
      {differences.map(({ label, earlier, current }) => (
        <Stack key={label}>
          <Txt variant="inputLabel" color="quiet">
            {label}
          </Txt>
          <Txt selectable>{`Earlier: ${earlier}`}</Txt>
          {current ? <Txt selectable color="quiet">{`Now: ${current}`}</Txt> : null}
        </Stack>
      ))}
      {/* What is back is deleted from its own page, which says what goes with it. */}
      {conflict.values.deleted !== true && (
        <PillButton
          label="Bring back"
          onPress={() => perform(bringBackValue(conflict), "Earlier version brought back")}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ version: { padding: space.md } });
