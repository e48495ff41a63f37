import { formatNumber } from '@aliquot/core/format';
import { LONGEST_POST, MOST_POST_IMAGES, lengthOf, postProblem } from '@aliquot/core/posts';
import { Attachments } from '../../components/community/Attachments';
import {
  Button,
  FormError,
  FormField,
  Notice,
  Screen,
  Text,
  showToast,
} from '../../components/kit';
import { refreshCommunity } from '../../hooks/community/people';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePostOnce } from '../../hooks/usePostOnce';
import { UPLOAD, formWithPhotos } from '../../services/photos';
import { useIsOffline } from '../../store/connection';
import { ruledBy } from '../../utils/forms';

export function ComposeScreen({ navigation, route }) {
  const symbol = route.params?.symbol;
  const opening = symbol ? `$${symbol} ` : '';
  const isOffline = useIsOffline();
  const send = usePostOnce('/posts');
  const form = useForm({
    initialValues: { body: opening, photos: [] },
    rules: { body: ruledBy(postProblem) },
    async onSubmit({ body, photos }) {
      const { id } = await send(formWithPhotos({ body }, 'images', photos), UPLOAD);
      refreshCommunity();
      showToast('Posted');
      const trending = { screen: 'Community', params: { feed: 'trending', posted: id } };
      leave(() =>
        symbol ? navigation.goBack() : navigation.navigate('Tabs', trending, { pop: true }),
      );
    },
  });
  const leave = useLeaveGuard(form.dirty, 'Discard this post?');

  const footer = (
    <>
      {isOffline ? (
        <Notice icon="cloud-offline">You can post once you are back online.</Notice>
      ) : (
        <FormError form={form} />
      )}
      <Button
        label="Post"
        disabled={isOffline}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen title="New post" backIcon="close" footer={footer}>
      <FormField
        form={form}
        name="body"
        label="Your post"
        placeholder="Share a view or ask a question. Tag a ticker like $AAPL."
        hint={`${formatNumber(lengthOf(form.values.body))} of ${formatNumber(LONGEST_POST)}`}
        selection={form.dirty ? undefined : { start: opening.length, end: opening.length }}
        multiline
        rows={6}
        autoFocus
      />
      <Attachments form={form} />
      <Text variant="caption">
        Every member can read this. Add up to {MOST_POST_IMAGES} pictures, and keep account details
        out of them. Posts are opinions, not investment advice.
      </Text>
    </Screen>
  );
}
