import { html, type Content, type Html } from './html';
import { PRINT_STYLE } from './print-style';

interface Heading {
  /** What kind of document or page it is: "Scouting sheet". */
  kicker: string;
  title: string;
  subtitle: string;
}

interface Page extends Heading {
  body: Content;
  /** Rules beyond the shared ones, from the `css` tag. */
  style?: Content;
}

/** The green band that opens a page. */
export const masthead = ({ kicker, title, subtitle }: Heading): Html =>
  html`<header class="masthead">
    <div>
      <div class="label">${kicker}</div>
      <h1>${title}</h1>
    </div>
    <p>${subtitle}</p>
  </header>`;

/** A whole document to print, upright on A4 or Letter. It can load nothing and run nothing. */
export function printPage({ body, style, ...heading }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <title>${heading.title}</title>
        <style>
          ${[PRINT_STYLE, style]}
        </style>
      </head>
      <body>
        ${masthead(heading)}${body}
      </body>
    </html>`.markup;
}
