import type { ReactElement } from "react";
import { object } from "yup";

import { optionalText, TEXT_LIMITS } from "@/domain/inputRules";
import { coordinatesInWords, coordinatesRule, readCoordinates } from "@/domain/places/coordinates";
import { setSetting } from "@/domain/settings";
import { useEditor } from "@/hooks/useEditor";
import { useSetting } from "@/hooks/usePlanner";
import { commit } from "@/store/perform";
import { unlessBlank } from "@/utils/text";

import { FormSheet } from "../form/FormSheet";
import { TextField } from "../form/TextField";
import { CoordinatesField } from "../places/CoordinatesField";

const schema = object({
  name: optionalText(TEXT_LIMITS.name),
  coordinates: coordinatesRule.test(
    "needed",
    "A name can't be looked up offline, so enter its coordinates too.",
    (text, { parent }) => text.trim() !== "" || parent.name.trim() === "",
  ),
});

export function HomeSheet({ onClose }: { onClose(): void }): ReactElement {
  const home = useSetting("home");
  const editor = useEditor({
    schema,
    initial: { name: home?.name ?? "", coordinates: coordinatesInWords(home) },
    store(form) {
      const coordinates = readCoordinates(form.coordinates);
      return commit(() => [
        setSetting("home", coordinates && { ...coordinates, name: unlessBlank(form.name) }),
      ]);
    },
    onStored: onClose,
  });
  const { control } = editor.form;
  return (
    <FormSheet
      title="Home place"
      subtitle="Gives the light for shoots with no coordinates."
      editor={editor}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Your town"
        autoCapitalize="words"
      />
      <CoordinatesField control={control} name="coordinates" />
    </FormSheet>
  );
}
