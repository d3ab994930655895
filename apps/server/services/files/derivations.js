import { driverDays } from './driver-days.js';
import { entries } from './entries.js';
import { heldCards } from './held-cards.js';

/**
 * Everything that is stored about a parsed file beside its own row. A step has
 * `add(context, file, decoded)` and `remove(context, file)`, and both run with
 * the file's drivers and vehicle locked. Upload, assign, delete and rebuild all
 * go through this list, so a new kind of derived data needs only a step here.
 * Unassigned files pass through it too.
 */
export const DERIVATIONS = [heldCards, driverDays, entries];
