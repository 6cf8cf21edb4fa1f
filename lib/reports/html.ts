/** Trusted HTML, which `html` inserts without escaping. */
export interface Markup {
  source: string;
}

type HtmlValue = string | Markup | readonly Markup[] | null;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue): string {
  if (value === null) {
    return '';
  }
  if (typeof value === 'string') {
    return escapeHtml(value);
  }
  return 'source' in value ? value.source : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join(''),
  };
}
