// Three looks for choosing one of `options`, which are `[{value, label, color?}]`. Each takes
// `label`, `value` and `onChange` too.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, shadows, space } from '../../theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** Options from a `{value: label}` table, optionally only some of its values. */
export const optionsFrom = (labels, values = Object.keys(labels)) =>
  values.map((value) => ({ value, label: labels[value] }));

function Options({ label, options, value, onChange, onPlace, look }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, look.group]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ground = colors[option.color] ?? look.chosenGround;
        const chosenInk = ground === colors.lavender ? 'indigo' : 'white';
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            onLayout={onPlace && (({ nativeEvent }) => onPlace(option.value, nativeEvent.layout))}
            style={look.target}
          >
            <View style={[look.face, isChosen && { backgroundColor: ground, borderColor: ground }]}>
              <Text variant={look.text} color={isChosen ? chosenInk : look.ink} align="center">
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

/** Keeps the chosen option in view. `inset` pads the row, for use outside a padded screen. */
function Scrolling({ inset, ...props }) {
  const scroller = useRef(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState({});
  const centre = centres[props.value];
  useEffect(() => {
    if (centre && width) scroller.current.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [centre, width]);
  const place = (value, layout) =>
    setCentres((all) => ({ ...all, [value]: layout.x + layout.width / 2 }));

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={inset && styles.inset}
    >
      <Options onPlace={place} {...props} />
    </ScrollView>
  );
}

/** Two to four options that share the width. `titled` shows the label above them. */
export function Segments({ titled, ...props }) {
  const options = <Options look={SEGMENTS} {...props} />;
  if (!titled) return options;
  return (
    <View style={styles.titled}>
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
      {options}
    </View>
  );
}

/** A lesser choice on one line, opposite its label. */
export function ChoiceRow(props) {
  return (
    <View style={styles.line}>
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
      <Options look={{ ...CHIPS, group: styles.wrapping }} {...props} />
    </View>
  );
}

/** The sections of a screen. */
export const Pills = (props) => <Scrolling look={PILLS} {...props} />;
/** Filters beneath pills. */
export const Chips = (props) => <Scrolling look={CHIPS} {...props} />;

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  titled: { gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wrapping: { flexShrink: 1, flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  inset: { paddingHorizontal: space.gutter },
  track: {
    paddingHorizontal: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: 3 },
  segment: { minHeight: 38, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 10 },
  spaced: { gap: 6 },
  pill: {
    paddingVertical: 7,
    paddingHorizontal: 11,
    borderRadius: 40,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
    ...shadows.row,
  },
  chip: { paddingVertical: 6, paddingHorizontal: 10, borderRadius: 18 },
});

const SEGMENTS = {
  group: styles.track,
  target: styles.share,
  face: styles.segment,
  text: 'strong',
  ink: 'grey',
  chosenGround: colors.lavender,
};
const PILLS = {
  group: styles.spaced,
  face: styles.pill,
  text: 'label',
  ink: 'indigo',
  chosenGround: colors.indigo,
};
const CHIPS = { face: styles.chip, text: 'label', ink: 'grey', chosenGround: colors.lavender };
