import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { isPast } from "@/domain/shoots/running";
import { findShoots, shootInWords } from "@/domain/shoots/shootList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { CardList } from "../CardList";
import type { FieldProps } from "../form/Labelled";
import { PickerButton } from "../form/PickerButton";
import { LinkButton } from "../LinkButton";
import { NothingHere } from "../NothingHere";
import { Sheet } from "../Sheet";
import { SheetSearch } from "../SheetSearch";
import { Row, Stack } from "../Stack";
import { ShootRow } from "./ShootRow";

function ShootChooser({ onPick }: { onPick(shootId: string): void }): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const now = useNow();
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  return (
    <>
      <SheetSearch
        label="Search shoots"
        placeholder="Client, type, location or notes"
        value={typed}
        onChangeText={setTyped}
      />
      <CardList
        items={[
          ...findShoots(studio, "upcoming", query, now),
          ...findShoots(studio, "past", query, now),
        ]}
        resetKey={query}
        headingOf={(shoot) => (isPast(shoot, now) ? formats.month(shoot.date) : "Upcoming")}
        renderRow={(shoot) => <ShootRow shoot={shoot} onOpen={onPick} />}
        empty={
          <NothingHere
            compact
            icon="camera"
            title="No shoots found"
            sentence="Shoots that you book can be linked here."
          />
        }
      />
    </>
  );
}

/** An optional link to a shoot. Its value is the shoot's id, or empty. */
export function ShootLinkField<Form extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Form>): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const formats = useFormats();
  const { value: id, onChange } = useController({ control, name }).field;
  return (
    <Stack>
      <PickerButton
        label={label}
        placeholder="None"
        icon="chevron-down"
        shown={shootInWords(studio, id, formats)}
        renderSheet={(close) => (
          <Sheet title={label} tall onClose={close}>
            <ShootChooser
              onPick={(shootId) => {
                close();
                onChange(shootId);
              }}
            />
          </Sheet>
        )}
      />
      {id !== "" && (
        <Row wrap apart>
          {studio.shoot.get(id) && (
            <LinkButton label="Open shoot" onPress={() => navigation.navigate("Shoot", { id })} />
          )}
          <LinkButton label="Remove link" onPress={() => onChange("")} />
        </Row>
      )}
    </Stack>
  );
}
