import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';

const PATIENCE_MS = 3000;

export const isAnswering = (database) =>
    Promise.race([
        sql`select 1`.execute(database).then(Boolean, () => false),
        setTimeout(PATIENCE_MS, false, { ref: false }),
    ]);
