import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon, Row, Touch } from '../kit';

/** The pictures of a post that is being written, each of which can be taken out. */
export function DraftImages({ images, onChange }) {
  return (
    <Row wrap>
      {images.map((image, index) => (
        <View key={`${index} ${image.uri}`} style={styles.tile}>
          <Image aria-hidden source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />
          <Touch
            aria-label={`Remove picture ${index + 1}`}
            onPress={() => onChange(images.filter((other) => other !== image))}
            style={styles.remove}
          >
            <View style={styles.disc}>
              <Icon name="close" size={16} color="white" />
            </View>
          </Touch>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '22.5%',
    aspectRatio: 1,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.stone,
  },
  remove: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: 4,
  },
  disc: { padding: 3, borderRadius: 12, backgroundColor: colors.backdrop },
});
