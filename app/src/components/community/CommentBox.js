import { commentProblem } from '@aliquot/core/posts';
import { refresh } from '../../hooks/useApi';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePostOnce } from '../../hooks/usePostOnce';
import { useIsOffline } from '../../store/connection';
import { ruledBy } from '../../utils/forms';
import { MessageBox } from '../MessageBox';
import { Text } from '../kit';

export function CommentBox({ postId, inputRef }) {
  const isOffline = useIsOffline();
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
  const problem = (hasWords && form.errors.body) || form.status;

  return (
    <>
      {Boolean(problem) && (
        <Text role="alert" variant="caption" color="red">
          {problem}
        </Text>
      )}
      <MessageBox
        ref={inputRef}
        label="Your comment"
        placeholder={isOffline ? 'Reconnect to comment' : 'Write a comment'}
        multiline
        rows={hasWords ? 3 : 1}
        readOnly={form.isSubmitting}
        value={form.values.body}
        onChangeText={form.handleChange('body')}
        sendLabel="Send comment"
        canSend={hasWords && !isOffline}
        isSending={form.isSubmitting}
        onSend={form.submitForm}
      />
    </>
  );
}
