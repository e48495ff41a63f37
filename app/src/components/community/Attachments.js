import { MOST_POST_IMAGES } from '@aliquot/core/posts';
import { useState } from 'react';
import { pickPhotos } from '../../services/photos';
import { Button, Row, showFailure } from '../kit';
import { InstrumentPicker } from '../markets/InstrumentPicker';
import { DraftImages } from './DraftImages';

/** Adds pictures and cashtags to the post that a formik `form` holds. */
export function Attachments({ form }) {
  const [isTagging, setTagging] = useState(false);
  const { body, photos } = form.values;
  const setPhotos = (chosen) => form.setFieldValue('photos', chosen);
  const room = MOST_POST_IMAGES - photos.length;

  function addPhotos() {
    const request = { source: 'gallery', purpose: 'to add pictures to your post', most: room };
    pickPhotos(request).then((picked) => setPhotos([...photos, ...picked]), showFailure);
  }

  function addTag({ symbol }) {
    setTagging(false);
    form.setFieldValue('body', `${body}${/\S$/.test(body) ? ' ' : ''}$${symbol} `);
  }

  return (
    <>
      <Row>
        <Button
          small
          grow
          kind="quiet"
          icon="images-outline"
          label="Pictures"
          disabled={room === 0}
          onPress={addPhotos}
        />
        <Button
          small
          grow
          kind="quiet"
          icon="pricetag-outline"
          label="Ticker"
          onPress={() => setTagging(true)}
        />
      </Row>
      {photos.length > 0 && <DraftImages images={photos} onChange={setPhotos} />}
      {isTagging && <InstrumentPicker onPick={addTag} onClose={() => setTagging(false)} />}
    </>
  );
}
