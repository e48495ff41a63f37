import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { date, id } from '../platform/http/shapes.js';
import { pageOfPositions } from './positions.js';
import { ActivityEntry, Position, Summary, ValuePoint } from './shapes.js';

const OfAccount = z.object({ accountId: id });

export const portfolioRoutes = ({ books, market }, { summaries, history, activity }) => [
  {
    method: 'get',
    path: '/positions',
    access: 'customer',
    summary: "An account's positions",
    query: OfAccount.extend(PAGE_QUERY),
    reply: z.array(Position),
    handle: ({ user, query }) =>
      books.run(query.accountId, (book) => pageOfPositions(market, book, query), {
        userId: user.id,
      }),
  },
  {
    method: 'get',
    path: '/portfolio',
    access: 'customer',
    summary: 'An account at the latest prices. What needs a missing price or rate is null',
    query: OfAccount,
    reply: Summary,
    handle: ({ user, query }) => summaries.summary(user, query.accountId),
  },
  {
    method: 'get',
    path: '/portfolio/history',
    access: 'customer',
    summary: "An account's value at the end of each day, oldest first",
    query: OfAccount.extend({ from: date.optional() }),
    reply: z.array(ValuePoint),
    handle: ({ user, query }) => history.list(user, query),
  },
  {
    method: 'get',
    path: '/activity',
    access: 'customer',
    summary: "Every movement of an account's cash",
    query: OfAccount.extend(PAGE_QUERY),
    reply: z.array(ActivityEntry),
    handle: ({ user, query }) => activity.list(user, query),
  },
  {
    method: 'get',
    path: '/activity.csv',
    access: 'customer',
    summary: 'All of the activity as CSV, oldest first',
    rate: { name: 'activity-export', most: 10, perSeconds: 60 },
    query: OfAccount,
    produces: 'text/csv',
    handle: ({ user, query, response }) => activity.sendCsv(user, query.accountId, response),
  },
];
