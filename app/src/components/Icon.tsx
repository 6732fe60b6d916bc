import createIconSet from '@expo/vector-icons/createIconSet';

import iconGlyphs from '../../assets/iconGlyphs.json';
import { glyph } from '../config/metrics';
import { tones, type Tone } from '../config/palette';

const iconFont = require('../../assets/iconFont.ttf') as number;

// Only the Ionicons in use, as the whole font is 390 KB. To add one, put its name in
// assets/iconNames.txt and run `npm run assets`.
const Ionicons = createIconSet(iconGlyphs, 'icons', iconFont);

export type IconName = keyof typeof iconGlyphs;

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
