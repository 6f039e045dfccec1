import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";

import { space } from "@/constants/theme";
import { useFadeIn } from "@/hooks/useFadeIn";
import { type OpenQuestion, questions } from "@/store/questions";

import { FlatCard } from "../FlatCard";
import { Overlay } from "../Overlay";
import { PillButton } from "../PillButton";
import { Scrim } from "../Scrim";
import { Txt } from "../Txt";

function Box({ title, message, answers, decline = "Cancel", answer }: OpenQuestion): ReactElement {
  return (
    <Animated.View style={[styles.stage, useFadeIn()]}>
      <Scrim onTap={() => answer(undefined)} />
      <FlatCard style={styles.box}>
        <ScrollView contentContainerStyle={styles.content}>
          <Txt role="heading" variant="heading">
            {title}
          </Txt>
          <Txt color="quiet" style={styles.message}>
            {message}
          </Txt>
          {answers.map(({ value, ...button }) => (
            <PillButton key={button.label} {...button} onPress={() => answer(value)} />
          ))}
          <PillButton label={decline} onPress={() => answer(undefined)} />
        </ScrollView>
      </FlatCard>
    </Animated.View>
  );
}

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
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  box: { width: "88%", maxWidth: 400, maxHeight: "85%", padding: 0 },
  message: { marginBottom: space.sm },
  content: { gap: space.sm, padding: space.lg },
});
