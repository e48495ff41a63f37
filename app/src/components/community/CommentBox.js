import { commentProblem } from '@aliquot/core/posts';
import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';
import { refresh } from '../../hooks/useApi';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePostOnce } from '../../hooks/usePostOnce';
import { colors, fonts, space } from '../../theme';
import { ruledBy } from '../../utils/forms';
import { IconButton, Row, Text } from '../kit';

export function CommentBox({ postId, inputRef }) {
  const send = usePostOnce(`/posts/${postId}/comments`);
  const form = useForm({
    initialValues: { body: '' },
    rules: { body: ruledBy(commentProblem) },
    async onSubmit(values, { resetForm }) {
      await send(values);
      resetForm();
      refresh(`/posts/${postId}`);
    },
  });
  const hasWords = form.values.body.trim() !== '';
  useLeaveGuard(hasWords, 'Discard this comment?');
  const problem = ((hasWords || form.touched.body) && form.errors.body) || form.status;

  return (
    <>
      {Boolean(problem) && (
        <Text role="alert" variant="caption" color="red">
          {problem}
        </Text>
      )}
      <Row>
        <TextInput
          ref={inputRef}
          aria-label="Your comment"
          placeholder="Write a comment"
          placeholderTextColor={colors.grey}
          multiline
          maxFontSizeMultiplier={1.6}
          readOnly={form.isSubmitting}
          value={form.values.body}
          onChangeText={(text) => form.setFieldValue('body', text)}
          style={styles.input}
        />
        {form.isSubmitting ? (
          <ActivityIndicator aria-label="Sending" color={colors.indigo} style={styles.sending} />
        ) : (
          <IconButton filled icon="arrow-up" label="Send comment" onPress={form.submitForm} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: space.target,
    maxHeight: 110,
    paddingVertical: 10,
    paddingHorizontal: 15,
    borderRadius: 20,
    backgroundColor: colors.mist,
    fontFamily: fonts[400],
    fontSize: 16,
    color: colors.ink,
  },
  sending: { width: space.target },
});
