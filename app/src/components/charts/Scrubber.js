import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../theme';

const SIDEWAYS = [-6, 6];
const UP_OR_DOWN = [-10, 10];
const HOLD_MS = 200;
const DOT = 12;
const STEPS = { Earlier: -1, Later: 1 };
const STEP_ACTIONS = Object.keys(STEPS).map((name) => ({ name, label: name }));

/** Follows a finger that holds still or moves sideways. One that moves up or down scrolls the page. */
function scrubGesture(onMove) {
  const following = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => onMove(x))
      .onUpdate(({ x }) => onMove(x))
      .onEnd(() => onMove(null));
  return Gesture.Race(
    following().activeOffsetX(SIDEWAYS).failOffsetY(UP_OR_DOWN),
    following().activateAfterLongPress(HOLD_MS),
  );
}

/**
 * Lays a crosshair over a drawing of `count` points. `readout(index)` goes above it, and gets null
 * while nothing is touched. `dotsAt(index)` gives `[{y, color}]`, and `keysAt(index)` any words to set
 * over the drawing. The finger's place is this component's own state, so the drawing that it is
 * handed is not rendered again as the finger moves.
 */
export function Scrubber({ x, count, height, label, readout, speak, dotsAt, keysAt, children }) {
  const [touchX, setTouchX] = useState(null);
  const gesture = useMemo(() => scrubGesture(setTouchX), []);
  const within = (place) => Math.min(Math.max(place, 0), count - 1);
  const index = touchX === null ? null : within(Math.round(x.invert(touchX)));
  const shownIndex = index ?? count - 1;
  const step = ({ nativeEvent }) => setTouchX(x(shownIndex + STEPS[nativeEvent.actionName]));

  return (
    <View>
      {readout(index)}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`${label}. ${speak(shownIndex)}`}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={step}
          collapsable={false}
        >
          {children}
          {keysAt?.(shownIndex)}
          {index !== null && (
            <View style={[styles.hair, { height, transform: [{ translateX: x(index) }] }]}>
              {dotsAt(index).map(({ y, color }) => (
                <View
                  key={color}
                  style={[styles.dot, { top: y - DOT / 2, backgroundColor: colors[color] }]}
                />
              ))}
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  hair: {
    position: 'absolute',
    left: -0.5,
    width: 1,
    backgroundColor: colors.indigo,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    left: (1 - DOT) / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
