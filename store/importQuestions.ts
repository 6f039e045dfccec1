import type { Edit } from "@/domain/edits";
import type { Revised } from "@/domain/importing/staging";
import { excess, toHundredths } from "@/domain/money";
import type { Shoot } from "@/domain/records";
import { refundableByStatus } from "@/domain/shoots/consequences";
import { daysBetween } from "@/domain/time";
import { groupBy } from "@/utils/collections";

import { currentStudio } from "./planner";
import { askAboutMove, askAboutPayments, askIfSameMoney } from "./shootQuestions";

/** What the editor would ask, were it to make an import's changes. Undefined if the user backs out. */
export async function askAboutImport(changed: Revised<Shoot>[]): Promise<Edit | undefined> {
  const edits: Edit[] = [];
  for (const { before, after } of changed) {
    const settled = await askAboutPayments(
      before.id,
      refundableByStatus(currentStudio(), before, after.status),
    );
    const cut = excess(toHundredths(before.price), toHundredths(after.price));
    const counted = settled && (await askIfSameMoney(before, cut));
    if (!settled || !counted) return undefined;
    edits.push(settled, counted);
  }
  const moves = groupBy(changed, ({ before, after }) => daysBetween(before.date, after.date));
  for (const [days, moved] of moves)
    edits.push(
      await askAboutMove(
        moved.map(({ before }) => before),
        days,
      ),
    );
  return (studio, context) => edits.flatMap((edit) => edit(studio, context));
}
