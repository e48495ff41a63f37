import { useState } from 'react';
import { api } from '../../api/client';
import { blockQuestion, refreshCommunity } from '../../hooks/community/people';
import { useUser } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { Button, Column, FormError, MenuRow, Sheet, Text, showToast } from '../kit';
import { ReportForm } from './ReportForm';

const stepsFor = ({ id, author }) => ({
  menu: { title: 'This post' },
  report: { title: 'Report this post' },
  delete: {
    title: 'Delete this post?',
    message: 'It goes for everyone, with its pictures and comments.',
    confirmLabel: 'Delete',
    send: () => api.delete(`/posts/${id}`),
    done: 'Post deleted',
  },
  block: {
    ...blockQuestion(author),
    send: () => api.put(`/blocks/${author.id}`),
    done: `${author.displayName} is blocked`,
  },
});

/** Asks within the sheet, because iOS shows no dialog over one. */
function Removal({ step, onDone }) {
  const form = useForm({
    initialValues: {},
    async onSubmit() {
      await step.send();
      onDone();
      showToast(step.done);
      refreshCommunity();
    },
  });
  return (
    <>
      <Text color="grey">{step.message}</Text>
      <FormError form={form} />
      <Button
        kind="sell"
        label={step.confirmLabel}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

/** What can be done about a post. `onGone` is called once it is deleted or its author blocked. */
export function PostMenu({ post, onClose, onGone }) {
  const [name, setName] = useState('menu');
  const isOwn = useUser().id === post.authorId;
  const step = stepsFor(post)[name];
  const finishRemoval = () => {
    onClose();
    onGone?.();
  };
  return (
    <Sheet title={step.title} onClose={onClose}>
      {name === 'menu' && isOwn && (
        <MenuRow
          icon="trash-outline"
          label="Delete post"
          color="red"
          onPress={() => setName('delete')}
        />
      )}
      {name === 'menu' && !isOwn && (
        <Column>
          <MenuRow icon="flag-outline" label="Report post" onPress={() => setName('report')} />
          <MenuRow
            icon="ban-outline"
            label={`Block ${post.author.displayName}`}
            color="red"
            onPress={() => setName('block')}
          />
        </Column>
      )}
      {name === 'report' && <ReportForm postId={post.id} onDone={onClose} />}
      {step.send && <Removal step={step} onDone={finishRemoval} />}
    </Sheet>
  );
}
