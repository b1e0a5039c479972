import { html, trustMarkup } from './html';
import { STYLESHEET } from './stylesheet';

/**
 * @typedef {object} PdfCell
 * @property {string} text
 * @property {string} [detail] Smaller second line.
 * @property {boolean} [isBest] Adds a tint and a tick.
 * @property {boolean} [isRating] Adds a star.
 *
 * @typedef {object} PdfSection
 * @property {string} [title]
 * @property {PdfCell[]} [columns] Headings of the value columns.
 * @property {{label: string, cells: PdfCell[], isTotal?: boolean}[]} [rows]
 * @property {string[]} [items] Bulleted list.
 * @property {string} [note] Muted closing paragraph.
 */

const LOGO = html`<svg viewBox="0 0 24 24" fill="currentColor">
  <path
    d="M1.4 10.75 11.1 1.85a1.33 1.33 0 0 1 1.8 0l9.7 8.9a1.25 1.25 0 0 1-1.69 1.84L12 4.42l-8.91 8.17A1.25 1.25 0 0 1 1.4 10.75Z"
  />
  <path
    d="M12 6.5l7.5 6.88V21.2a1.3 1.3 0 0 1-1.3 1.3h-3.7l-1.25-5.72a2.65 2.65 0 1 0-2.5 0L9.5 22.5H5.8a1.3 1.3 0 0 1-1.3-1.3v-7.82Z"
  />
</svg>`;

function renderCellContent({ text, detail, isBest, isRating }) {
  const value = html`${isBest && '✓ '}${text}${isRating && ' ★'}`;
  return html`${value}${detail && html`<small>${detail}</small>`}`;
}

function renderRow({ label, cells, isTotal }) {
  return html`<tr class="${isTotal && 'total'}">
    <th scope="row">${label}</th>
    ${cells.map((cell) => html`<td class="${cell.isBest && 'best'}">${renderCellContent(cell)}</td>`)}
  </tr>`;
}

function renderColumns(columns) {
  return html`<thead>
    <tr>
      <th></th>
      ${columns.map((column) => html`<th scope="col">${renderCellContent(column)}</th>`)}
    </tr>
  </thead>`;
}

function renderTable({ columns, rows = [] }) {
  return html`<table>
    ${columns && renderColumns(columns)}
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderList(items) {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

function renderSection({ title, columns, rows, items, note }) {
  return html`<section>
    ${title && html`<h2>${title}</h2>`} ${(columns || rows) && renderTable({ columns, rows })}
    ${items && renderList(items)} ${note && html`<p>${note}</p>`}
  </section>`;
}

/**
 * Returns a self-contained HTML document for expo-print. Every string is escaped.
 *
 * @param {{title: string, subtitle: string, sections: PdfSection[], disclaimer: string}} page
 */
export function renderPdfPage({ title, subtitle, sections, disclaimer }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustMarkup(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <header>
          <div class="brand">${LOGO}Gable</div>
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </header>
        ${sections.map(renderSection)}
        <footer>${disclaimer}</footer>
      </body>
    </html>`.source;
}
