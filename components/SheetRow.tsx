import { type ComponentProps, type ReactElement, useState } from "react";

import { IconRow } from "./IconRow";

interface SheetRowProps extends Omit<ComponentProps<typeof IconRow>, "onPress"> {
  renderSheet(close: () => void): ReactElement;
}

/** A row that opens a sheet. */
export function SheetRow({ renderSheet, ...row }: SheetRowProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconRow {...row} onPress={() => setOpen(true)} />
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}
