import { readFileSync } from 'node:fs';
import { FEE_SCHEDULE } from '@aliquot/core/data/fee-schedule';
import { TICK_TABLES } from '@aliquot/core/data/tick-tables';

/** The dated data that trading follows: holidays, tick tables and the fee schedule. */
export function loadRulebook() {
  const holidays = JSON.parse(readFileSync(new URL('calendar/holidays.json', import.meta.url)));
  return { holidays, tickTables: TICK_TABLES, feeSchedule: FEE_SCHEDULE };
}
