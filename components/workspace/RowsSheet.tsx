import { type ComponentProps, Fragment, type ReactElement } from "react";

import { CardList } from "../CardList";
import { RowCard } from "../FlatCard";
import { Sheet } from "../Sheet";

const MOST_IN_SHORT_SHEET = 8;

interface RowsSheetProps<Item> extends Omit<ComponentProps<typeof Sheet>, "tall" | "children"> {
  items: Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** As high as its rows while they are few, and virtualised beyond that. */
export function RowsSheet<Item>({
  items,
  keyOf,
  renderRow,
  ...sheet
}: RowsSheetProps<Item>): ReactElement {
  const tall = items.length > MOST_IN_SHORT_SHEET;
  return (
    <Sheet {...sheet} tall={tall}>
      {tall ? (
        <CardList items={items} renderRow={renderRow} />
      ) : (
        <RowCard>
          {items.map((item) => (
            <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}
