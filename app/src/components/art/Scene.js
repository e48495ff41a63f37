import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const { indigo, mauve, lavender, orange, white } = colors;
const PEN = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' };
const LEAST_WINDOW_HEIGHT = 700;

const Seal = ({ mark }) => (
  <>
    <Circle cx={168} cy={50} r={19} fill={orange} />
    <Path {...PEN} d={mark} stroke={indigo} />
  </>
);

const IdCard = ({ mark }) => (
  <>
    <Rect x={62} y={52} width={112} height={78} rx={12} fill={indigo} />
    <Circle cx={92} cy={81} r={10} fill={white} />
    <Path d="M75 113a17 17 0 0 1 34 0z" fill={white} />
    <Path {...PEN} d="M122 84h36m-36 13h26m-26 13h32" stroke={mauve} />
    <Seal mark={mark} />
  </>
);

const TICK = 'm160 51 6 6 11-13';

const SUBJECTS = {
  lock: (
    <>
      <Path {...PEN} d="M98 70V52a22 22 0 0 1 44 0v18" stroke={mauve} strokeWidth={11} />
      <Rect x={80} y={66} width={80} height={64} rx={14} fill={indigo} />
      <Circle cx={120} cy={92} r={10} fill={orange} />
      <Rect x={116} y={96} width={8} height={19} rx={4} fill={orange} />
    </>
  ),
  mail: (
    <>
      <Rect x={64} y={54} width={110} height={76} rx={12} fill={indigo} />
      <Path {...PEN} d="m78 69 41 30 41-30" stroke={white} />
      <Seal mark={TICK} />
    </>
  ),
  phone: (
    <>
      <Rect x={82} y={22} width={64} height={108} rx={13} fill={indigo} />
      <Path {...PEN} d="M106 33h16m-18 86h20" stroke={mauve} />
      <Path
        d="M128 50h46a14 14 0 0 1 14 14v6a14 14 0 0 1-14 14h-60V64a14 14 0 0 1 14-14z"
        fill={orange}
      />
      {[135, 151, 167].map((x) => (
        <Circle key={x} cx={x} cy={67} r={4.5} fill={indigo} />
      ))}
    </>
  ),
  sprout: (
    <>
      <Path
        d="M120 88c-24 2-38-10-39-30 23-2 38 9 39 30zm0 0c24 2 38-10 39-30-23-2-38 9-39 30z"
        fill={mauve}
      />
      <Path {...PEN} d="M120 98V50" stroke={indigo} />
      <Circle cx={120} cy={34} r={20} fill={orange} />
      <Path d="M120 34V23a11 11 0 1 0 11 11z" fill={white} />
      <Path d="M92 96h56a4 4 0 0 1 4 5l-8 29H96l-8-29a4 4 0 0 1 4-5z" fill={indigo} />
    </>
  ),
  pending: <IdCard mark="M168 40v11l7 5" />,
  approved: <IdCard mark={TICK} />,
  rejected: <IdCard mark="M168 40v11m0 8v1" />,
};

/** The picture at the head of a screen. A small window or large text needs the room, and has none. */
export function Scene({ name }) {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < LEAST_WINDOW_HEIGHT) return null;
  return (
    <Svg aria-hidden width="100%" height={160} viewBox="0 0 240 136">
      <G fill={lavender}>
        <Path d="M69 130a74 74 0 1 1 102 0z" />
        <Rect x={192} y={102} width={11} height={28} rx={4} />
        <Rect x={207} y={86} width={11} height={44} rx={4} />
      </G>
      <Circle cx={28} cy={52} r={5} fill={orange} />
      <Circle cx={44} cy={26} r={3} fill={mauve} />
      {SUBJECTS[name]}
      <Path {...PEN} d="M16 131h208" stroke={indigo} strokeWidth={2.5} />
    </Svg>
  );
}
