import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme';
import { Text } from '../kit';

const SIZE = 56;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 25, strokeWidth: 5, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

export function ProgressRing({ step, steps }) {
  return (
    <View accessible role="img" aria-label={`Step ${step} of ${steps}`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={colors.lavender} />
        <Circle
          {...RING}
          stroke={colors.indigo}
          strokeLinecap="round"
          strokeDasharray={[(LENGTH * step) / steps, LENGTH]}
        />
      </Svg>
      <Text variant="strong" color="indigo" allowFontScaling={false}>
        {step}/{steps}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
