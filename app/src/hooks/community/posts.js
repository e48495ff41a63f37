import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { api } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { showFailure } from '../../components/kit';
import { useAction } from '../useAction';
import { keyOf, usePages } from '../useApi';

/** A paged feed, refetched whenever its screen comes into view. Its `rows` hold each post once. */
export function usePosts(params) {
  const query = usePages('/posts', { limit: 20, ...params }, { staleTime: 0 });
  const { data, refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  // A post that sinks in Trending between two pages comes on both.
  const rows = useMemo(
    () => data && [...new Map(data.map((post) => [post.id, post])).values()],
    [data],
  );
  return { query, rows };
}

/** Changes a post wherever it is cached. */
function changePost(id, change) {
  const changed = (post) => (post?.id === id ? { ...post, ...change(post) } : post);
  const changedPage = (page) => ({ ...page, rows: page.rows.map(changed) });
  queryClient.setQueryData(keyOf(`/posts/${id}`), changed);
  queryClient.setQueriesData(
    { queryKey: ['/posts'] },
    (feed) => feed && { ...feed, pages: feed.pages.map(changedPage) },
  );
}

/** Shows a like at once, and takes it back if the server does not get it. */
export function useSetLiked(id) {
  const show = (isLiked) =>
    changePost(id, (post) => ({
      isLiked,
      likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    }));
  return useAction((isLiked) => (isLiked ? api.put : api.delete)(`/posts/${id}/like`), {
    scope: { id },
    onMutate: show,
    onError(error, isLiked) {
      show(!isLiked);
      showFailure(error);
    },
  }).mutate;
}
