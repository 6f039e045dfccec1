import { type ReactElement, useState } from "react";

import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { PillButton } from "@/components/PillButton";
import { AddPackageRow, PackageRow, TypeRow } from "@/components/priceList/PriceListRows";
import { TypeSheet } from "@/components/priceList/TypeSheet";
import { type PriceListLine, priceListOf } from "@/domain/priceList/packages";
import type { ShootType } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";

export function PriceListScreen(): ReactElement {
  const studio = useStudio();
  const [editing, setEditing] = useState<{ type?: ShootType }>();

  function renderLine(line: PriceListLine): ReactElement {
    const { type } = line;
    if (line.shows === "package") return <PackageRow listed={line.listed} />;
    if (line.shows === "addPackage") return <AddPackageRow type={type} />;
    return <TypeRow type={type} onPress={() => setEditing({ type })} />;
  }

  return (
    <>
      <ListPage
        header={<TopBar title="Price list" />}
        items={priceListOf(studio)}
        cardOf={({ type }) => (type.hidden ? "hidden" : type.id)}
        renderRow={renderLine}
        outro={<PillButton label="Add type" onPress={() => setEditing({})} />}
      />
      {editing && <TypeSheet type={editing.type} onClose={() => setEditing(undefined)} />}
    </>
  );
}
