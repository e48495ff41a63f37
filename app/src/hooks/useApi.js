import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, http } from '../api/client';
import { queryClient } from '../api/query-client';

/** A query's key is its path and parameters, so an account's data is keyed by its `accountId`. */
export const keyOf = (path, params = {}) => [path, params];

/** A cached GET. `options` go to TanStack Query; `meta: {isTransient: true}` keeps it off the disk. */
export function useApi(path, params, options) {
  return useQuery({
    queryKey: keyOf(path, params),
    queryFn: () => api.get(path, params),
    ...options,
  });
}

const joinPages = ({ pages }) => pages.flatMap(({ rows }) => rows);

/** A list that follows the server's `next` links. Its `data` is every row so far. */
export function usePages(path, params, options) {
  return useInfiniteQuery({
    queryKey: [...keyOf(path, params), 'pages'],
    async queryFn({ pageParam }) {
      const { data, headers } = await (pageParam
        ? http.get(pageParam)
        : http.get(path, { params }));
      return { rows: data, next: headers.link?.match(/<(.+?)>; rel="next"/)?.[1] ?? null };
    },
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: joinPages,
    ...options,
  });
}

/** Refetches whatever was read from paths that begin with one of these. */
export const refresh = (...prefixes) =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) => prefixes.some((prefix) => path.startsWith(prefix)),
  });

/** Refetches the cash, and all that was read with an `accountId`. */
export const refreshAccounts = () =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey: [path, params] }) => path === '/accounts' || 'accountId' in params,
  });
