import { reasonProblem } from '@aliquot/core/posts';
import { useState } from 'react';
import { api } from '../../api/client';
import { refreshCommunity } from '../../hooks/community/people';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { RadioRows } from '../forms/RadioRows';
import { Button, FormError, FormField, Text, showToast } from '../kit';

const OTHER = 'Something else';
const CHOICES = [
  'Spam or advertising',
  'A scam or market manipulation',
  'Abuse or harassment',
  OTHER,
].map((value) => ({ value, label: value }));

export function ReportForm({ postId, onDone }) {
  const [choice, setChoice] = useState(null);
  const form = useForm({
    initialValues: { reason: '' },
    rules: choice === OTHER ? { reason: ruledBy(reasonProblem) } : {},
    async onSubmit({ reason }) {
      await api.post(`/posts/${postId}/reports`, { reason: choice === OTHER ? reason : choice });
      onDone();
      showToast('Thank you. We will review this post');
      refreshCommunity();
    },
  });
  return (
    <>
      <Text variant="caption">The author is not told who reported it.</Text>
      <RadioRows label="Reason" options={CHOICES} value={choice} onChange={setChoice} />
      {choice === OTHER && <FormField form={form} name="reason" label="What is wrong?" autoFocus />}
      <FormError form={form} />
      <Button
        label="Send report"
        disabled={!choice}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
