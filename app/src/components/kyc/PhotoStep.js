import { Image, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { pickPhotos } from '../../services/photos';
import { colors } from '../../theme';
import { Button, Icon, Notice, Row, Text } from '../kit';

export const IdPhoto = ({ photo }) => (
  <Image
    accessible
    aria-label="Your ID photo"
    source={{ uri: photo.uri }}
    resizeMode="contain"
    style={styles.frame}
  />
);

export function PhotoStep({ form }) {
  const photo = form.values.idImage;
  const error = form.touched.idImage && form.errors.idImage;
  const pick = useAction(async (source) => {
    const [picked] = await pickPhotos({ source, purpose: 'to add a picture of your ID' });
    if (picked) form.setFieldValue('idImage', picked);
  });

  return (
    <>
      {Boolean(error) && <Notice tone="bad">{error}</Notice>}
      {photo ? (
        <IdPhoto photo={photo} />
      ) : (
        <View style={[styles.frame, styles.blank]}>
          <Icon name="id-card-outline" size={64} color="mauve" />
        </View>
      )}
      <Row>
        <Button
          small
          grow
          kind="quiet"
          icon="camera-outline"
          label="Camera"
          onPress={() => pick.mutate('camera')}
        />
        <Button
          small
          grow
          kind="quiet"
          icon="images-outline"
          label="Gallery"
          onPress={() => pick.mutate('gallery')}
        />
      </Row>
      <Text color="grey">
        Show the side with your face and all four corners, in good light and without glare.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.6, borderRadius: 16, backgroundColor: colors.mist },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.mauve,
  },
});
