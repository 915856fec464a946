import { parseArgs } from "node:util";
import { z } from "zod";
import { formatUtcDay } from "../guide-views/counter.ts";
import { sumGuideViews } from "../guide-views/repository.ts";
import { OperatorError } from "../operator-error.ts";
import { runDatabaseCommand } from "./run-database-command.ts";

const MILLISECONDS_PER_DAY = 86_400_000;

await runDatabaseCommand(async (database) => {
  const { values } = parseArgs({ options: { days: { type: "string", default: "30" } } });
  const { data: dayCount } = z.coerce.number().int().min(1).max(3650).safeParse(values.days);
  if (!dayCount) throw new OperatorError(`--days must be an integer from 1 to 3650, not "${values.days}".`);

  const firstDay = formatUtcDay(new Date(Date.now() - (dayCount - 1) * MILLISECONDS_PER_DAY));
  const views = await sumGuideViews(database, firstDay);
  console.log(`Guide views since ${firstDay} (UTC):${views.length === 0 ? " none" : ""}`);
  for (const { speciesId, viewCount } of views) console.log(`${String(viewCount).padStart(9)}  ${speciesId}`);
});
