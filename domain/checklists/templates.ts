import { ordering } from "@/utils/indexes";
import { sortKey } from "@/utils/text";

import type { ChecklistTemplate } from "../records";
import type { Studio } from "../studio";

const byTitle = ordering<ChecklistTemplate>(({ title }) => sortKey(title));

export const listTemplates = (studio: Studio): ChecklistTemplate[] =>
  byTitle(studio.checklistTemplate);
