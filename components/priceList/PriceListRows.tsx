import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { usualChecklists } from "@/domain/checklists/usualChecklists";
import { dueDaysInWords } from "@/domain/followUp/terms";
import { toHundredths } from "@/domain/money";
import { depositAndLength } from "@/domain/priceList/packages";
import type { Package, ShootType } from "@/domain/records";
import { shootsOfType } from "@/domain/shoots/shootTypes";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { capitalised, counted, dotted, spoken } from "@/utils/text";

import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { AmountRow } from "../payments/AmountRow";
import { Row } from "../Stack";

export function TypeRow({ type, onPress }: { type: ShootType; onPress(): void }): ReactElement {
  const studio = useStudio();
  const shoots = shootsOfType(studio, type.id).length;
  const checklists = usualChecklists(studio, type).length;
  const detail = dotted(
    type.hidden ? "hidden" : "",
    shoots > 0 && counted(shoots, "shoot"),
    type.dueDays ? `due ${dueDaysInWords(type.dueDays)}` : "",
    typeof type.turnaroundDays === "number" &&
      `delivered in ${counted(type.turnaroundDays, "day")}`,
    checklists > 0 && counted(checklists, "checklist"),
  );
  return (
    <IconRow
      icon={type.hidden ? "eye-off" : "pricetag"}
      title={type.name}
      detail={capitalised(detail)}
      onPress={onPress}
    />
  );
}

export function PackageRow({ listed }: { listed: Package }): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  return (
    <AmountRow
      title={listed.name}
      detail={depositAndLength(listed, formats)}
      figure={formats.money(toHundredths(listed.price))}
      onPress={() => navigation.navigate("EditPackage", { id: listed.id })}
    />
  );
}

export function AddPackageRow({ type }: { type: ShootType }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row style={styles.add}>
      <LinkButton
        icon="add-circle"
        label="Add package"
        spokenAs={spoken("Add package", type.name)}
        onPress={() => navigation.navigate("NewPackage", { typeId: type.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  add: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
