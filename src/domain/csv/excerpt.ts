import { cleanSingleLineText, truncateText } from '../userText';

/** Returns `text` as one line, cut to `maxLength` with an ellipsis. */
export function createExcerpt(text: string, maxLength: number): string {
  const line = cleanSingleLineText(text);
  const excerpt = truncateText(line, maxLength);
  return excerpt === line ? line : `${excerpt}…`;
}
