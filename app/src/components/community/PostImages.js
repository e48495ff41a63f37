import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../api/server-address';
import { colors } from '../../theme';
import { IconButton, Overlay, Row, Text, Touch } from '../kit';

const labelOf = (index, sources) => `Picture ${index + 1} of ${sources.length}`;

function Viewer({ sources, index, onChange }) {
  const label = labelOf(index, sources);
  const turn = (step) => onChange((index + step + sources.length) % sources.length);
  return (
    <Overlay label={label} position="center" onClose={() => onChange(null)}>
      <View style={styles.viewer}>
        <Row gap={0} style={styles.controls}>
          <Text variant="strong" color="white" grow>
            {label}
          </Text>
          {sources.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label="Previous picture"
                color="white"
                onPress={() => turn(-1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Next picture"
                color="white"
                onPress={() => turn(1)}
              />
            </>
          )}
          <IconButton icon="close" label="Close" color="white" onPress={() => onChange(null)} />
        </Row>
        <Image aria-hidden source={sources[index]} resizeMode="contain" style={styles.fill} />
      </View>
    </Overlay>
  );
}

/** A post's pictures, two to a row. An odd one out takes the first row. */
export function PostImages({ post: { id, imageKeys } }) {
  const [opened, setOpened] = useState(null);
  const sources = imageKeys.map((key) => ({ uri: `${SERVER_URL}/posts/${id}/images/${key}` }));
  return (
    <Row wrap gap={4} style={styles.grid}>
      {sources.map((source, index) => (
        <Touch
          key={source.uri}
          aria-label={labelOf(index, sources)}
          onPress={() => setOpened(index)}
          style={[styles.tile, index === 0 && sources.length % 2 === 1 && styles.wide]}
        >
          <Image aria-hidden source={source} style={styles.fill} />
        </Touch>
      ))}
      {opened !== null && <Viewer sources={sources} index={opened} onChange={setOpened} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: 12, overflow: 'hidden' },
  tile: { flexGrow: 1, flexBasis: '45%', height: 130, backgroundColor: colors.stone },
  wide: { flexBasis: '100%', height: 180 },
  fill: { flex: 1 },
  viewer: { flex: 1, backgroundColor: colors.indigo },
  controls: { paddingLeft: 16, paddingRight: 6 },
});
