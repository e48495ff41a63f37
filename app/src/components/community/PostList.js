import { usePosts } from '../../hooks/community/posts';
import { List } from '../kit';
import { PostCard } from './PostCard';

const renderPost = (post) => <PostCard post={post} />;

/** The posts that `params` choose. Other props go to `List`. */
export function PostList({ params, ...list }) {
  return <List {...usePosts(params)} renderRow={renderPost} {...list} />;
}
