import { readFileSync } from 'node:fs';
import { FEE_SCHEDULE } from '@aliquot/core/data/fee-schedule';
import { TICK_TABLES } from '@aliquot/core/data/tick-tables';
import { currencyOf } from '@aliquot/core/instruments';
import { readInput } from '../platform/http/input.js';
import { SettingsError } from '../platform/settings.js';
import { HOURS } from './calendar/exchange-schedule.js';
import { RulebookFile } from './rulebook-shape.js';

const readJson = (file) => JSON.parse(new TextDecoder().decode(readFileSync(file)));
const oldestFirst = (rows) => rows.toSorted((a, b) => a.from.localeCompare(b.from));

function readAdditions(file) {
  try {
    return readInput(RulebookFile, file ? readJson(file) : {});
  } catch (error) {
    throw new SettingsError(`RULEBOOK_FILE: ${error.message.replace('The request', 'it')}`);
  }
}

function calendarsWith(added) {
  const calendars = readJson(new URL('calendar/holidays.json', import.meta.url));
  for (const [market, years] of Object.entries(added)) {
    for (const [year, { holidays, halfDays }] of Object.entries(years)) {
      const known = calendars[market][year];
      calendars[market][year] = {
        holidays: { ...known?.holidays, ...holidays },
        halfDays: { ...known?.halfDays, ...halfDays },
      };
    }
  }
  return calendars;
}

function withFeeChange(schedule, { from, replacesAll, rules }) {
  const earlier = replacesAll ? schedule.map((row) => ({ replacedOn: from, ...row })) : schedule;
  return [...earlier, ...rules.map((rule) => ({ ...rule, from, currency: currencyOf(rule) }))];
}

/** The dated data that trading follows: our own, and on top of it the operator's. */
export function loadRulebook({ RULEBOOK_FILE } = {}) {
  const added = readAdditions(RULEBOOK_FILE);
  return {
    holidays: calendarsWith(added.calendars),
    hours: oldestFirst([...HOURS, ...added.hours]),
    tickTables: oldestFirst([...TICK_TABLES, ...added.tickTables]),
    feeSchedule: oldestFirst(added.fees).reduce(withFeeChange, FEE_SCHEDULE),
  };
}
