import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { symbol } from '../platform/http/shapes.js';
import { Follow, Person, Profile } from './shapes.js';

export const followRoutes = ({ people }) => [
  {
    method: 'get',
    path: '/follows',
    access: 'customer',
    summary: 'The people and tickers that you follow',
    query: z.object({ symbol: symbol.optional(), ...PAGE_QUERY }),
    reply: z.array(Follow),
    handle: ({ user, query }) => people.follows(user.id, query),
  },
  {
    method: 'put',
    path: '/follows/people/:id',
    access: 'customer',
    summary: 'Follow a person',
    handle: ({ user, params }) => people.followPerson(user.id, params.id),
  },
  {
    method: 'delete',
    path: '/follows/people/:id',
    access: 'customer',
    summary: 'Stop following a person',
    handle: ({ user, params }) => people.unfollow(user.id, params.id),
  },
  {
    method: 'put',
    path: '/follows/tickers/:symbol',
    access: 'customer',
    summary: 'Follow a ticker',
    params: z.object({ symbol }),
    handle: ({ user, params }) => people.followSymbol(user.id, params.symbol),
  },
  {
    method: 'delete',
    path: '/follows/tickers/:symbol',
    access: 'customer',
    summary: 'Stop following a ticker',
    params: z.object({ symbol }),
    handle: ({ user, params }) => people.unfollow(user.id, params.symbol),
  },
];

export const peopleRoutes = ({ people }) => [
  {
    method: 'get',
    path: '/people/:id',
    access: 'customer',
    summary: "A person's public profile",
    reply: Profile,
    handle: ({ user, params }) => people.profile(user.id, params.id),
  },
  {
    method: 'get',
    path: '/blocks',
    access: 'customer',
    summary: 'The people whom you have blocked',
    query: z.object(PAGE_QUERY),
    reply: z.array(Person),
    handle: ({ user, query }) => people.blocked(user.id, query),
  },
  {
    method: 'put',
    path: '/blocks/:id',
    access: 'customer',
    summary: "Block a person. Neither of you then sees the other's posts or comments",
    handle: ({ user, params }) => people.block(user.id, params.id),
  },
  {
    method: 'delete',
    path: '/blocks/:id',
    access: 'customer',
    summary: 'Unblock a person',
    handle: ({ user, params }) => people.unblock(user.id, params.id),
  },
];
