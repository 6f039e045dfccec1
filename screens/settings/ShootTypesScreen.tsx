import { type ReactElement, useState } from "react";

import { IconRow } from "@/components/IconRow";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { AddButton } from "@/components/RoundButton";
import { TypeSheet } from "@/components/settings/TypeSheet";
import { Caption } from "@/components/Txt";
import { dueDaysInWords } from "@/domain/followUp/terms";
import type { ShootType } from "@/domain/records";
import { listTypes, shootsOfType } from "@/domain/shoots/shootTypes";
import { useStudio } from "@/hooks/usePlanner";
import { counted, dotted } from "@/utils/text";

export function ShootTypesScreen(): ReactElement {
  const studio = useStudio();
  const [editing, setEditing] = useState<{ type?: ShootType }>();
  return (
    <>
      <ListPage
        header={
          <TopBar title="Shoot types">
            <AddButton label="Add type" onPress={() => setEditing({})} />
          </TopBar>
        }
        items={listTypes(studio)}
        headingOf={({ builtIn }) => (builtIn ? "Built in" : "Your own")}
        renderRow={(type) => (
          <IconRow
            icon="pricetag"
            title={type.name}
            detail={dotted(
              counted(shootsOfType(studio, type.id).length, "shoot"),
              type.dueDays ? `due ${dueDaysInWords(type.dueDays)}` : "",
              typeof type.turnaroundDays === "number" &&
                `delivered in ${counted(type.turnaroundDays, "day")}`,
            )}
            onPress={() => setEditing({ type })}
          />
        )}
        outro={
          <Caption>Your own types can be renamed, and removed while no shoot uses them.</Caption>
        }
      />
      {editing && <TypeSheet type={editing.type} onClose={() => setEditing(undefined)} />}
    </>
  );
}
