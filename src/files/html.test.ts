import { expect, test } from 'vitest';
import { html } from './html';
import { printPage } from './print-page';
import { printTable } from './print-table';

test('text is escaped, in an attribute too', () => {
  const name = `<b>x & "y" 'z'`;
  const escaped = '&#60;b&#62;x &#38; &#34;y&#34; &#39;z&#39;';
  expect(html`<p title="${name}">${name}</p>`.markup).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('templates nest without being escaped twice, and zero is not nothing', () => {
  const items = ['<', 0].map((item) => html`<i>${item}</i>`);
  expect(html`<p>${items}${false}${null}</p>`.markup).toBe('<p><i>&#60;</i><i>0</i></p>');
});

test('a page keeps its title and its table as text, and asks nothing of the network', () => {
  const body = printTable([{ title: 'Name', text: (row) => row }], ['<b>x']);
  const page = printPage({ title: '</title><script>', subtitle: '<b>x', kicker: 'Report', body });
  expect(page).not.toMatch(/<script|<b>x|https?:/);
  expect(page).toContain("default-src 'none'");
});
