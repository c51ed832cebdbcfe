/** Sizes are in points, like every length in a document. */
export interface Font {
  size: number;
  lineHeight: number;
}

/** Each name is also a CSS class of the document. */
export const FONTS = {
  display: { size: 22, lineHeight: 28 },
  heading: { size: 17, lineHeight: 22 },
  large: { size: 12, lineHeight: 17 },
  body: { size: 10.5, lineHeight: 15 },
  small: { size: 9, lineHeight: 13 },
} satisfies Record<string, Font>;

/** Upper bounds in em, so that they hold in each phone's system font. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ .,:;!'fijlrtI]/, 0.36],
  [/[@%MWmwÆŒæœЖМФШЩЫЮжфшщю]/, 1.05],
  [/[a-z\d]/, 0.63],
  // Vowel signs and accents.
  [/\p{M}/u, 0.5],
  // The rest of Latin, the scripts from Greek to Bengali, and Thai.
  [/[ -\u09ff\u0e00-\u0e7f\u1e00-\u1eff]/, 0.8],
  // Chinese, Japanese and Korean.
  [/[\u2e80-\ud7af]/, 1.05],
];
/** Covers emoji and wide scripts such as Tamil and Malayalam. */
const DEFAULT_CHARACTER_WIDTH = 1.5;

/**
 * Returns the height of `text` when it wraps at `maxWidth`. The PDF renderer
 * reports no measurements, so this is an estimate that errs on the high side.
 */
export function estimateTextHeight(
  text: string,
  font: Font,
  maxWidth: number,
): number {
  const spaceWidth = estimateTextWidth(' ', font);
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, font);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    // A word that is wider than a line breaks between characters.
    lineCount += Math.floor(wordWidth / maxWidth);
    lineWidth += (wordWidth % maxWidth) + spaceWidth;
  }
  return lineCount * font.lineHeight;
}

export function estimateTextWidth(text: string, font: Font): number {
  let widthEm = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthEm += match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  }
  return widthEm * font.size;
}
