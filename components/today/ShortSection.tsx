import type { ReactElement } from "react";

import { withCommas } from "@/utils/text";

import { LinkButton } from "../LinkButton";
import { RowSection } from "../Section";

interface ShortSectionProps<Item> {
  title: string;
  items: Item[];
  most: number;
  renderRow(item: Item): ReactElement;
  onShowAll(): void;
}

/** The first few rows and a way to the rest, so that nothing buries the day's schedule. */
export function ShortSection<Item>({
  title,
  items,
  most,
  renderRow,
  onShowAll,
}: ShortSectionProps<Item>): ReactElement {
  return (
    <RowSection title={title}>
      {items.slice(0, most).map(renderRow)}
      {items.length > most && (
        <LinkButton label={`Show all ${withCommas(items.length)}`} onPress={onShowAll} />
      )}
    </RowSection>
  );
}
