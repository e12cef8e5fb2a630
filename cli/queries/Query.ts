import type { z } from 'zod';
import type { LocalDate } from '../../src/domain/calendar/localDate';
import type { TrainingLog } from '../TrainingLog';

interface QueryOutput {
  /** What `--json` prints and what the MCP tool returns. */
  data: Record<string, unknown>;
  formatText(): string;
}

/** One read of the log, served both as a command and as an MCP tool. */
export interface Query<Schema extends z.ZodObject = z.ZodObject> {
  command: string;
  toolName: string;
  description: string;
  /** Each field becomes an option or, when it is required, a positional argument. */
  inputSchema: Schema;
  run(log: TrainingLog, input: z.infer<Schema>, today: LocalDate): QueryOutput;
}
