import { formatCount } from '@aliquot/core/format';
import { useRef } from 'react';
import { CommentBox } from '../../components/community/CommentBox';
import { CommentRow } from '../../components/community/CommentRow';
import { OpinionNote } from '../../components/community/OpinionNote';
import { PostCard } from '../../components/community/PostCard';
import { Column, Empty, List, Loaded, Screen, Section } from '../../components/kit';
import { useRefreshControl } from '../../components/kit/useRefreshControl';
import { refresh, useApi, usePages } from '../../hooks/useApi';
import { useUser } from '../../hooks/useCustomer';

const ALWAYS_FRESH = { staleTime: 0 };
const NO_COMMENTS = {
  icon: 'chatbubble-outline',
  title: 'No comments yet',
  message: 'Be the first to reply.',
};

export function PostScreen({ navigation, route }) {
  const { postId } = route.params;
  const path = `/posts/${encodeURIComponent(postId)}`;
  const user = useUser();
  const post = useApi(path, undefined, ALWAYS_FRESH);
  const comments = usePages(`${path}/comments`, undefined, ALWAYS_FRESH);
  const refreshControl = useRefreshControl(() => refresh(path));
  const input = useRef(null);
  const goBack = () => navigation.goBack();

  if (post.error?.status === 404) {
    return (
      <Screen title="Post">
        <Empty
          icon="eye-off-outline"
          title="This post is gone"
          message="It was deleted or hidden."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }

  const renderThread = (shown) => (
    <List
      query={comments}
      refreshControl={refreshControl}
      empty={NO_COMMENTS}
      header={
        <Column gap={10}>
          <OpinionNote />
          <PostCard post={shown} isWhole onComment={() => input.current.focus()} onGone={goBack} />
          {shown.commentCount > 0 && <Section title={formatCount(shown.commentCount, 'comment')} />}
        </Column>
      }
      renderRow={(comment) => (
        <CommentRow
          comment={comment}
          canDelete={[comment.authorId, shown.authorId].includes(user.id)}
        />
      )}
    />
  );
  return (
    <Screen
      title="Post"
      scroll={false}
      footer={post.data && <CommentBox key={postId} postId={postId} inputRef={input} />}
    >
      <Loaded query={post}>{renderThread}</Loaded>
    </Screen>
  );
}
