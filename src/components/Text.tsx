import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { makeStyles, TYPE, type TextVariant, type Tone } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'soft' : 'text',
  style,
  ...rest
}: Props): ReactElement {
  const variants = useVariants();
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variants[variant], tones[tone], style]}
      {...rest}
    />
  );
}

function styleEach<Value>(
  values: Readonly<Record<string, Value>>,
  toStyle: (value: Value) => TextStyle,
): Record<string, TextStyle> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, toStyle(value)]),
  );
}

const useVariants = makeStyles(({ titleFont }) =>
  styleEach<TextStyle>(TYPE, type => ({ fontFamily: titleFont, ...type })),
);

const useTones = makeStyles(({ colours }) =>
  styleEach({ ...colours }, color => ({ color })),
);
