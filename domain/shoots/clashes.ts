import { sortedBy } from "@/utils/collections";
import { capitalised, counted } from "@/utils/text";

import { daysOffOn } from "../daysOff";
import type { Formats } from "../formats";
