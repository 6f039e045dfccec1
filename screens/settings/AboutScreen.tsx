import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

import app from "@/app.json";
import { FlatCard } from "@/components/FlatCard";
import { IconRow } from "@/components/IconRow";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { RowSection, Section } from "@/components/Section";
import { Row, Stack } from "@/components/Stack";
import { Caption, Txt } from "@/components/Txt";
import { PRIVACY_POLICY } from "@/constants/privacy";
import { SERVER_URL } from "@/constants/server";
import { PUBLIC_PATHS, type RouteProps } from "@/navigation/routes";

export function AboutScreen({ navigation }: RouteProps<"About">): ReactElement {
  return (
    <ScrollPage header={<TopBar title="About" />}>
      <Row gap="md">
        <Image source={require("@/public/icons/rounded-192.png")} aria-hidden style={styles.icon} />
        <Stack fill>
          <Txt variant="heading">{app.expo.name}</Txt>
          <Caption>{`Version ${app.expo.version}`}</Caption>
        </Stack>
      </Row>
      <Section title="Privacy policy">
        {PRIVACY_POLICY.map(({ topic, paragraphs }) => (
          <FlatCard key={topic}>
            <Stack gap="sm">
              <Txt role="heading" aria-level={3} variant="strong">
                {topic}
              </Txt>
              {paragraphs.map((paragraph) => (
                <Txt key={paragraph} color="quiet">
                  {paragraph}
                </Txt>
              ))}
            </Stack>
          </FlatCard>
        ))}
      </Section>
      {SERVER_URL ? (
        <RowSection title="On the web">
          <IconRow icon="globe" title="This page" detail={`${SERVER_URL}/${PUBLIC_PATHS.About}`} />
          <IconRow
            icon="person-remove"
            title="Delete an account"
            detail={`${SERVER_URL}/${PUBLIC_PATHS.DeleteAccount}`}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowSection>
      ) : null}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ icon: { width: 64, height: 64 } });
