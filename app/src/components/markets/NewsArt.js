import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { colors } from '../../theme';

const PALETTES = [
  { ground: colors.indigo, main: colors.mauve, light: colors.lavender },
  { ground: colors.lavender, main: colors.mauve, light: colors.indigo },
  { ground: colors.mauve, main: colors.indigo, light: colors.lavender },
  { ground: colors.amberWash, main: colors.indigo, light: colors.mauve },
];
const PLACES = [0, 1, 2, 3, 4, 5, 6, 7];
const PRIME = 2_147_483_647;

/** Numbers from 0 to 1 that are always the same for the same text. */
function rollsFor(text) {
  let state = [...text].reduce(
    (hash, letter) => (hash * 48_271 + letter.codePointAt(0)) % PRIME,
    7,
  );
  const next = () => (state = (state * 48_271) % PRIME) / PRIME;
  next();
  return Array.from({ length: PLACES.length + 2 }, next);
}

const Skyline = ({ rolls, main, light }) => (
  <>
    <Circle cx={40 + rolls[0] * 80} cy={32} r={15} fill={colors.orange} />
    {PLACES.map((place) => (
      <G key={place} transform={`translate(${place * 20} ${32 + rolls[place] * 34})`}>
        <Rect x={1} width={18} height={70} rx={2} fill={main} />
        <Path d="M7 6v60M13 6v60" stroke={light} strokeWidth={2.5} strokeDasharray="3 4" />
      </G>
    ))}
  </>
);

function Waves({ rolls, main, light }) {
  const wave = (top, [a, b, c]) =>
    `M0 ${top + a * 14}C40 ${top - 22} 60 ${top + 24} 92 ${top + b * 10}S140 ${top - 14} 160 ${top + c * 10}V90H0Z`;
  return (
    <>
      <Circle cx={40 + rolls[7] * 80} cy={32} r={13} fill={colors.orange} />
      <Path d={wave(44, rolls)} fill={main} />
      <Path d={wave(64, rolls.slice(3))} fill={light} />
    </>
  );
}

const Coins = ({ rolls, main, light }) =>
  PLACES.slice(0, 4).map((stack) =>
    PLACES.slice(0, 3 + Math.floor(rolls[stack] * 5)).map((coin, _, coins) => (
      <Rect
        key={`${stack} ${coin}`}
        x={19 + stack * 31 + rolls[coin] * 3}
        y={80 - coin * 9}
        width={26}
        height={7}
        rx={3.5}
        fill={coin === coins.length - 1 ? colors.orange : [main, light][stack % 2]}
      />
    )),
  );

const Globe = ({ rolls, main, light }) => (
  <G transform={`translate(${62 + rolls[0] * 36} 45) rotate(${rolls[1] * 50 - 25})`}>
    <Circle r={52} fill="none" stroke={main} strokeDasharray="2 4" />
    <Circle r={30} fill={main} />
    <Path
      d="M-30 0H30M-26-15H26M-26 15H26M0-30C-19-15-19 15 0 30C19 15 19-15 0-30"
      fill="none"
      stroke={light}
      strokeWidth={1.5}
    />
    <Circle cx={rolls[0] > 0.5 ? -52 : 52} r={7} fill={colors.orange} />
  </G>
);

const MOTIFS = [Skyline, Waves, Coins, Globe];

/** A story's picture, drawn from its id. None is a chart, which a reader might take for data. */
export const NewsArt = memo(function NewsArt({ id, style }) {
  const [motifRoll, paletteRoll, ...rolls] = rollsFor(id);
  const Motif = MOTIFS[Math.floor(motifRoll * MOTIFS.length)];
  const { ground, ...inks } = PALETTES[Math.floor(paletteRoll * PALETTES.length)];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: ground }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice">
        <Motif rolls={rolls} {...inks} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { height: 160, borderRadius: 12, overflow: 'hidden' } });
