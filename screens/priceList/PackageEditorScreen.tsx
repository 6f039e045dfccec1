import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { ChipGroup, ChoiceChip } from "@/components/ChoiceChip";
import { FieldRow, Labelled } from "@/components/form/Labelled";
import { RecordFooter } from "@/components/form/RecordFooter";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { PriceFields } from "@/components/priceList/PriceFields";
import { packageFormSchema, packageToForm, savePackage } from "@/domain/priceList/packageForm";
import { startingTypeId } from "@/domain/shoots/proposals";
import { offeredTypes, typeOf } from "@/domain/shoots/shootTypes";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useSetting } from "@/hooks/usePlanner";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

export function PackageEditorScreen({
  navigation,
  route,
}: RouteProps<"NewPackage" | "EditPackage">): ReactElement {
  const params: { id?: string; typeId?: string } = route.params ?? {};
  const { studio, formats } = useSurroundings();
  const tax = useSetting("tax");
  const opened = useInitialValue(() => studio.package.get(params.id));
  const initial = useInitialValue(() =>
    packageToForm(
      opened ?? { typeId: studio.shootType.get(params.typeId)?.id ?? startingTypeId(studio) },
      formats,
    ),
  );
  const editor = usePageEditor({
    thing: "package",
    isNew: !opened,
    schema: packageFormSchema(studio, formats.currency, opened),
    initial,
    toEdit: (form) => savePackage(opened, form, formats),
    onStored: navigation.goBack,
  });
  const { control } = editor.form;
  const typeField = useController({ control, name: "typeId" }).field;
  const type = typeOf(studio, { typeId: typeField.value });
  if (params.id && !opened) return <GonePage thing="package" />;

  return (
    <FormPage title={opened ? "Edit package" : "New package"} editor={editor}>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Classic, Half day, Full day…"
        autoFocus={!opened}
      />
      <Labelled label="Shoot type">
        <ChipGroup label="Shoot type">
          {offeredTypes(studio, type).map(({ id, name }) => (
            <ChoiceChip
              key={id}
              label={name}
              chosen={id === type.id}
              onPress={() => typeField.onChange(id)}
            />
          ))}
        </ChipGroup>
      </Labelled>
      <PriceFields control={control} tax={tax} />
      <FieldRow>
        <TextField
          control={control}
          name="hours"
          label="Hours"
          inputMode="numeric"
          placeholder="0"
        />
        <TextField
          control={control}
          name="minutes"
          label="Minutes"
          inputMode="numeric"
          placeholder="0"
        />
      </FieldRow>
      <FieldRow hint="Your client sees this and the package's name.">
        <TextField
          control={control}
          name="includes"
          label="What is included"
          placeholder={"30 edited pictures\nOnline gallery"}
          multiline
        />
      </FieldRow>
      <RecordFooter record={opened} thing="package" editor={editor} />
    </FormPage>
  );
}
