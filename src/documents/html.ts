import escapeHtml from 'escape-html';

/** Markup that the `html` tag built, and so may be inserted unescaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number | false | null;

/** A template tag that escapes every string value, and omits false and null. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}

function toMarkup(value: HtmlValue): string {
  if (value === false || value === null) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeHtml(String(value));
  }
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}
