// What a browser forgives, and a phone throws on or silently ignores.
import { StyleSheet } from 'react-native';
import { nativeViews } from './phone';

const TEXT_VIEWS = ['Text', 'TextInput'];
const FLAGS = ['accessible', 'disabled', 'editable', 'focusable', 'refreshing', 'selectable'];
const WEB_STYLE =
  /^(animation|background$|border$|grid|overflow[WXY]|textOverflow|touchAction|transition|visibility|whiteSpace|word)/;
const LENGTH_STYLE = /^(top|right|bottom|left|inset|margin|padding)|(width|height|gap|size)$/i;
const NATIVE_LENGTH = /^(-?[\d.]+%|auto)$/;

const given = (values) => Object.entries(values ?? {}).filter(([, value]) => value != null);

function isWebOnly([name, value]) {
  if (name === 'position') return ['fixed', 'sticky'].includes(value);
  if (LENGTH_STYLE.test(name)) return !Number.isFinite(value) && !NATIVE_LENGTH.test(value);
  return WEB_STYLE.test(name);
}

function faultsOf({ type, props, children }) {
  const flags = [
    ...given(props).filter(([name]) => FLAGS.includes(name)),
    ...given(props.accessibilityState),
  ];
  const words = TEXT_VIEWS.includes(type)
    ? []
    : children.filter((each) => typeof each === 'string');
  const geometry = type.startsWith('RNSVG') ? given(props) : [];
  return [
    ...words.map((word) => ['bare text', word]),
    ...flags.filter(([, value]) => typeof value !== 'boolean'),
    ...geometry.filter(
      ([name, value]) =>
        name !== 'children' && typeof value !== 'function' && /NaN|Infinity|undefined/.test(value),
    ),
    ...given(StyleSheet.flatten(props.style)).filter(isWebOnly),
  ].map(([name, value]) => `${type} has ${name}: ${value}`);
}

export const nativeFaults = () => nativeViews().flatMap(faultsOf);
