import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Dialog } from "react-native-paper";
import { useStore } from "zustand";

import { largestScale, lettering, radius, space } from "@/constants/theme";
import { type OpenQuestion, questions } from "@/store/questions";

import { FadingLayer } from "../laterParts";
import { Overlay } from "../Overlay";
import { PillButton } from "../PillButton";
import { Txt } from "../Txt";

const WIDEST = 400;

function Box({ title, message, answers, decline = "Cancel", answer }: OpenQuestion): ReactElement {
  // In points, since on iOS Paper shares these out between two views.
  const { width, height } = useWindowDimensions();
  const bounds = { width: Math.min(width - 2 * space.lg, WIDEST), maxHeight: 0.85 * height };
  return (
    <FadingLayer>
      <Dialog visible onDismiss={() => answer(undefined)} style={[styles.box, bounds]}>
        <ScrollView style={styles.scroller}>
          <Dialog.Title maxFontSizeMultiplier={largestScale.heading} style={styles.title}>
            {title}
          </Dialog.Title>
          <Dialog.Content style={styles.message}>
            <Txt color="quiet">{message}</Txt>
          </Dialog.Content>
          <Dialog.Actions style={styles.answers}>
            {answers.map(({ value, ...button }) => (
              <PillButton key={button.label} {...button} onPress={() => answer(value)} />
            ))}
            <PillButton label={decline} onPress={() => answer(undefined)} />
          </Dialog.Actions>
        </ScrollView>
      </Dialog>
    </FadingLayer>
  );
}

/** Paper's dialog has no role or name, and holds no focus, so it stands in the sheets' overlay. */
export function QuestionDialog(): ReactElement | null {
  const question = useStore(questions, ({ current }) => current);
  if (!question) return null;
  return (
    <Overlay label={question.title} onDismiss={() => question.answer(undefined)}>
      <Box {...question} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: "center",
    marginHorizontal: 0,
    borderRadius: radius.card,
    shadowColor: "transparent",
  },
  scroller: { marginTop: 0 },
  title: { ...lettering.heading, marginTop: space.lg, marginBottom: space.sm },
  message: { paddingBottom: space.md },
  answers: { flexDirection: "column", alignItems: "stretch", gap: space.sm },
});
