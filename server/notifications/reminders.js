import { titleOf } from '@aliquot/core/instruments';
import { toInstant } from '../platform/clock.js';
import { reminderTimeOf } from '../trading/final-day.js';

// iOS keeps no more than 64 scheduled notifications for an app.
const MOST_REMINDERS = 60;

/** The soonest final-day reminders that a customer's working orders have yet to give. */
export async function upcomingReminders({ db, market, clock }, user) {
  const { Account, Order } = db.models;
  const accounts = await db.find(Account, { attributes: ['id'], where: { userId: user.id } });
  const orders = await db.find(Order, {
    attributes: ['id', 'accountId', 'symbol', 'side', 'expiresAt'],
    where: { accountId: accounts.map(({ id }) => id), stage: 'working' },
  });

  const reminders = orders.flatMap(({ id, accountId, symbol, side, expiresAt }) => {
    const instrument = market.instruments.get(symbol);
    if (!instrument.lastTradingDate) return [];
    const at = reminderTimeOf(instrument.market, instrument.lastTradingDate);
    if (at <= toInstant(clock.now()) || at >= expiresAt) return [];
    return {
      kind: 'final_day',
      title: `Last trading day for ${titleOf(instrument)}`,
      // The phone shows this unattended, and cannot know whether the order has ended meanwhile.
      body: `If your ${side} order has not filled, it ends at today's close.`,
      target: { accountId, orderId: id },
      at,
    };
  });
  return reminders.sort((a, b) => a.at.localeCompare(b.at)).slice(0, MOST_REMINDERS);
}
