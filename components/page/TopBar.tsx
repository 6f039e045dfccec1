import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { size, space, TIGHT_SCALE } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { LargeText } from "../LargeText";
import { RoundButton } from "../RoundButton";
import { Row } from "../Stack";
import { Txt } from "../Txt";

/** So many letters leave room for two buttons on either side, on the smallest phone. */
const SHORT_TITLE = 10;

interface TopBarProps {
  title: string;
  /** An editor is closed, where other pages are left by going back. */
  closes?: boolean;
  /** The button at the right. */
  children?: ReactNode;
}

export function TopBar({ title, closes, children }: TopBarProps): ReactElement {
  const navigation = useAppNavigation();
  const isCentred = !use(LargeText) && title.length <= SHORT_TITLE;
  const side = [styles.side, isCentred && styles.equal];
  return (
    <Row style={styles.bar}>
      <View style={side}>
        <View style={styles.leave}>
          <RoundButton
            label={closes ? "Close" : "Back"}
            icon={closes ? "close" : "chevron-back"}
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
      <Txt
        role="heading"
        variant="subheading"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_SCALE}
        style={styles.title}
      >
        {title}
      </Txt>
      <View style={[side, styles.right]}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.bar, marginTop: space.xs },
  side: { flexGrow: 1, minWidth: size.target },
  equal: { flexBasis: 0 },
  leave: { marginLeft: -space.snug },
  title: { flexShrink: 1 },
  right: { alignItems: "flex-end" },
});
