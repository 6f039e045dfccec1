import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { size, space, TIGHT_SCALE } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { LargeText } from "../LargeText";
import { RoundButton } from "../RoundButton";
import { Row } from "../Stack";
import { Caption, Txt } from "../Txt";

/** So many letters leave room for two buttons on either side, on the smallest phone. */
const SHORT_TITLE = 10;

interface TopBarProps {
  title: string;
  /** Whose page it is, where the title doesn't say. */
  subtitle?: string;
  /** An editor is closed, where other pages are left by going back. */
  closes?: boolean;
  /** The button at the right. */
  children?: ReactNode;
}

export function TopBar({ title, subtitle, closes, children }: TopBarProps): ReactElement {
  const navigation = useAppNavigation();
  const isCentred = !use(LargeText) && !subtitle && title.length <= SHORT_TITLE;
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
      <View style={styles.title}>
        <Txt
          role="heading"
          variant="subheading"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_SCALE}
        >
          {title}
        </Txt>
        {subtitle ? (
          <Caption centered numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALE}>
            {subtitle}
          </Caption>
        ) : null}
      </View>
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
