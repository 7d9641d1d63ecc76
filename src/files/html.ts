/** Markup that is safe to put in a page. Only `html` makes it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

/** What may stand in a template. False, null and undefined leave nothing. */
export type Content = Html | string | number | false | null | undefined | readonly Content[];

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function markupOf(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (content === false || content === null || content === undefined) return '';
  if (typeof content === 'object') return content.map(markupOf).join('');
  return escape(String(content));
}

/** A template tag that escapes every value, unless it came from another `html` template. */
export function html(template: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(template.map((part, index) => part + markupOf(values[index])).join(''));
}

/** The same tag, under the name by which editors and Prettier know a style sheet. */
export const css = html;
