import Ionicons from '@expo/vector-icons/Ionicons';

import { glyph } from '../config/metrics';
import { tones, type Tone } from '../config/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: keyof typeof glyph;
  tone?: Tone;
  /** For a colour that is no text tone. */
  color?: string;
}

/** Decoration: the words beside it, or its control's label, say what it means. */
export function Icon({ name, size = 'md', tone = 'plain', color = tones[tone] }: Props) {
  return <Ionicons aria-hidden name={name} size={glyph[size]} color={color} />;
}
