import { Text, type TextProps } from 'react-native';

import { tones, type Tone } from '../config/palette';
import { typeScale, type TextVariant } from '../config/typeface';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

/** All text in the app: a step of the type scale in one of the tones. */
export function Type({ variant = 'body', tone = 'plain', centered, style, ...text }: Props) {
  const look = { color: tones[tone], textAlign: centered ? 'center' : undefined } as const;
  return <Text style={[typeScale[variant], look, style]} {...text} />;
}
