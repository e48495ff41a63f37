import { StyleSheet } from 'react-native';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { refresh } from '../../hooks/useApi';
import { confirm } from '../../store/dialog';
import { Column, IconButton, Row, Text } from '../kit';
import { Byline } from './Byline';

const DELETE = {
  title: 'Delete this comment?',
  message: 'It goes for everyone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function CommentRow({ comment, canDelete }) {
  const removal = useAction(async () => {
    if (!(await confirm(DELETE))) return;
    await api.delete(`/posts/${comment.postId}/comments/${comment.id}`);
    await refresh(`/posts/${comment.postId}`);
  });
  return (
    <Column>
      <Row>
        <Byline writing={comment} />
        {canDelete && (
          <IconButton
            icon="trash-outline"
            label="Delete comment"
            color="grey"
            disabled={removal.isPending}
            onPress={() => removal.mutate()}
          />
        )}
      </Row>
      <Text style={styles.words}>{comment.body}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ words: { paddingLeft: 44 } });
