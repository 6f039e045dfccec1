import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { size } from "@/constants/theme";
import { counted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { Icon } from "../Icon";
import { rowStyle } from "../IconRow";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";

/** A row that unfolds into the cards of finished slots. */
export function EarlierSlots({ children }: { children: ReactElement[] }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const label = counted(children.length, "earlier slot");
  return (
    <>
      <RowCard>
        <Tappable
          label={label}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={[rowStyle, styles.low]}
        >
          <Icon name="checkmark-done" color="quiet" />
          <Txt fill color="quiet">
            {label}
          </Txt>
          <Icon name={unfolded ? "chevron-up" : "chevron-down"} size={19} color="quiet" />
        </Tappable>
      </RowCard>
      {unfolded && children}
    </>
  );
}

const styles = StyleSheet.create({ low: { minHeight: size.target } });
