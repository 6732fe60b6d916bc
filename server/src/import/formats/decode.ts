import { isUtf8 } from 'node:buffer';

import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 64 * 1024;

/** The text of a file in UTF-8, UTF-16 or Windows-1252, with `\n` line ends. */
export function decode(bytes: Buffer): string {
  // Left to choose among all that it knows, the detector takes a short file for Czech or Japanese.
  const detected = isUtf8(bytes) ? 'UTF-8' : chardet.detect(bytes.subarray(0, SAMPLE_BYTES));
  const encoding = detected?.startsWith('UTF') ? detected : 'windows-1252';
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}
