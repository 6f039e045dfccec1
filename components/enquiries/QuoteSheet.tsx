import { type ReactElement, useState } from "react";

import { dayAskedFor } from "@/domain/enquiries/enquiries";
import {
  lastDayProblem,
  MOST_OFFERS,
  offersFor,
  proposedLastDay,
  proposedOffers,
  quoteMessage,
  quoteSubject,
} from "@/domain/enquiries/quotes";
import { type Sending, sendingInWords } from "@/domain/messages/sentMessages";
import type { Enquiry } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useSetting } from "@/hooks/usePlanner";
import { useSurroundings } from "@/hooks/useSurroundings";
import { confirmDiscard } from "@/store/questions";
import { rememberQuote, shareQuote } from "@/store/quoteActions";
import { dotted } from "@/utils/text";

import { Callout } from "../Callout";
import { RowCard } from "../FlatCard";
import { DayButton } from "../form/DayField";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { GreetingSheet } from "../messages/GreetingSheet";
import { MessageBox } from "../messages/MessageBox";
import { SendButtons } from "../messages/SendButtons";
import { PillButton } from "../PillButton";
import { Segments } from "../Segments";
import { Sheet } from "../Sheet";
import { Row } from "../Stack";
import { TickRow } from "../TickRow";

const FORMS = { message: "Message", pdf: "PDF" };

interface QuoteSheetProps {
  enquiry: Enquiry;
  onClose(): void;
}

function NothingToQuote({ enquiry, onClose }: QuoteSheetProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet title="Quote" subtitle="It needs a price or a package." onClose={onClose}>
      <RowCard>
        <IconRow
          icon="pricetag"
          title="Add a price"
          detail="For this enquiry only"
          onPress={() => navigation.navigate("EditEnquiry", { id: enquiry.id })}
        />
        <IconRow
          icon="pricetags"
          title="Add a package"
          detail="With a deposit and what is included"
          onPress={() => navigation.navigate("NewPackage", { typeId: enquiry.typeId })}
        />
      </RowCard>
    </Sheet>
  );
}

export function QuoteSheet({ enquiry, onClose }: QuoteSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const { studio, formats, today } = around;
  const studioName = useSetting("studioName");
  const [form, setForm] = useState<keyof typeof FORMS>("message");
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [standsUntil, setStandsUntil] = useState(() =>
    proposedLastDay({ date: dayAskedFor(studio, enquiry) }, today),
  );
  const [rewording, setRewording] = useState<string>();
  const [textThatLeft, setTextThatLeft] = useState<string>();
  const [isGreeting, setIsGreeting] = useState(false);

  const client = studio.client.get(enquiry.clientId);
  const offers = offersFor(studio, enquiry);
  const ticked = chosenIds ?? proposedOffers(offers);
  const quote = { enquiry, offers: offers.filter(({ id }) => ticked.includes(id)), standsUntil };
  const written = quoteMessage(quote, around);
  const text = rewording ?? written;
  const dirty = text !== written && text !== textThatLeft;
  useDiscardGuard({ dirty, isSettled: () => false });
  if (offers.length === 0) return <NothingToQuote enquiry={enquiry} onClose={onClose} />;

  const isMiscounted = quote.offers.length === 0 || quote.offers.length > MOST_OFFERS;
  const dayProblem = lastDayProblem(standsUntil, today);
  const disabled = isMiscounted || Boolean(dayProblem);

  /** Other terms mean another text, so that no message names a price which is not ticked. */
  async function dropRewordingAnd(act: () => void): Promise<void> {
    if (dirty && !(await confirmDiscard())) return;
    setRewording(undefined);
    act();
  }

  async function onGone(sending: Sending): Promise<void> {
    await rememberQuote(enquiry, sendingInWords(sending), sending.confirmed);
    // Words that were typed here stay for another try, unless they are known to have gone.
    if (sending.confirmed || text === written) onClose();
    else setTextThatLeft(text);
  }

  return (
    <Sheet
      title="Quote"
      subtitle={client?.name}
      onClose={() => dropRewordingAnd(onClose)}
      pinned={
        <>
          {isMiscounted && <Callout tone="bad">Tick one, two or three packages.</Callout>}
          {form === "message" ? (
            <SendButtons
              outgoing={{
                phone: client?.phone,
                email: client?.email,
                subject: quoteSubject(studio, enquiry),
                body: text,
              }}
              disabled={disabled}
              onGone={onGone}
            />
          ) : (
            <PillButton
              main
              label="Share PDF"
              disabled={disabled}
              onPress={async () => (await shareQuote(quote)) && !dirty && onClose()}
            />
          )}
        </>
      }
    >
      <Segments label="Send as" options={FORMS} value={form} onChange={setForm} />
      <RowCard>
        {offers.map(({ id, name, bill, deposit }) => (
          <TickRow
            key={id}
            title={name}
            detail={dotted(
              formats.money(bill.total),
              deposit > 0 && `${formats.money(deposit)} deposit`,
            )}
            ticked={ticked.includes(id)}
            onChange={(wanted) =>
              dropRewordingAnd(() =>
                setChosenIds(wanted ? [...ticked, id] : ticked.filter((other) => other !== id)),
              )
            }
          />
        ))}
      </RowCard>
      <DayButton
        label="Offer stands until"
        chosen={standsUntil}
        problem={dayProblem}
        onPick={(day) => dropRewordingAnd(() => setStandsUntil(day))}
      />
      {form === "message" && <MessageBox text={text} onChange={setRewording} />}
      <Row wrap apart>
        {form === "message" && client && (
          <LinkButton label="Change greeting" onPress={() => setIsGreeting(true)} />
        )}
        {!studioName && (
          <LinkButton
            label="Add your studio's details"
            onPress={() => navigation.navigate("StudioDetails")}
          />
        )}
      </Row>
      {isGreeting && client && (
        <GreetingSheet
          client={client}
          onChanged={(before, after) => setRewording(rewording?.replace(before, () => after))}
          onClose={() => setIsGreeting(false)}
        />
      )}
    </Sheet>
  );
}
