import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fonts, type } from '../../theme';

/** `variant` and `color` are names from the theme; `weight` is 400 to 700. */
export const Text = memo(function Text({
  variant = 'body',
  color,
  weight,
  align,
  grow,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        variants[variant],
        inks[color],
        weights[weight],
        styles[align],
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
});

const stylesOf = (values, property) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, { [property]: value }]),
    ),
  );

const variants = StyleSheet.create(type);
const inks = stylesOf(colors, 'color');
const weights = stylesOf(fonts, 'fontFamily');
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
