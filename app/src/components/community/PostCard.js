import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Button, Column, IconButton, Notice, Row } from '../kit';
import { Byline } from './Byline';
import { PostActions } from './PostActions';
import { PostImages } from './PostImages';
import { PostMenu } from './PostMenu';
import { TaggedText } from './TaggedText';

const PREVIEW = { lines: 8, characters: 320 };

/** The start of a long post. It ends on a whole word, so that no cashtag is cut into another. */
function previewOf(body) {
  const lines = body.split('\n').slice(0, PREVIEW.lines).join('\n');
  const start = Array.from(lines).slice(0, PREVIEW.characters).join('');
  return start === body ? body : `${start.replace(/\s+\S{0,30}$/, '')}…`;
}

/** A post in a feed. `isWhole` shows all its words, for its own page. */
export const PostCard = memo(function PostCard({ post, isWhole, onComment, onGone }) {
  const navigation = useNavigation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const open = () => navigation.push('Post', { postId: post.id });
  const text = isWhole ? post.body : previewOf(post.body);
  return (
    <View role="article" style={styles.card}>
      <Row style={styles.head}>
        <Byline writing={post} />
        <IconButton
          icon="ellipsis-horizontal"
          label="More about this post"
          color="grey"
          onPress={() => setMenuOpen(true)}
        />
      </Row>
      <Column gap={10} style={styles.body}>
        {post.hidden && (
          <Notice tone="warning" icon="eye-off">
            Hidden after reports. Only you can see it.
          </Notice>
        )}
        <Column>
          {/* A shortcut for fingers. Screen readers and keyboards have the Comment button. */}
          <Pressable accessible={false} tabIndex={-1} onPress={isWhole ? undefined : open}>
            <TaggedText text={text} cashtags={post.cashtags} />
          </Pressable>
          {text !== post.body && (
            <Button kind="link" label="Read more" onPress={open} style={styles.more} />
          )}
        </Column>
        {!post.hidden && post.imageKeys.length > 0 && <PostImages post={post} />}
      </Column>
      <PostActions post={post} onComment={onComment ?? open} />
      {isMenuOpen && <PostMenu post={post} onClose={() => setMenuOpen(false)} onGone={onGone} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1, borderColor: colors.line, overflow: 'hidden' },
  head: { paddingVertical: 5, paddingLeft: 14, paddingRight: 4, backgroundColor: colors.mist },
  body: { padding: 14, backgroundColor: colors.white },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
