import type { ReactElement, ReactNode } from "react";

import { CardList, type CardListProps } from "../CardList";
import { PageFrame } from "./PageFrame";

export function ListPage<Item>({
  header,
  ...list
}: CardListProps<Item> & { header: ReactNode }): ReactElement {
  return (
    <PageFrame header={header}>
      <CardList {...list} />
    </PageFrame>
  );
}
