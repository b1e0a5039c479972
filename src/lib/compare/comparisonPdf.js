import { renderPdfPage } from '../pdf';
import { filterRows } from './bestCells';

function buildChecklistSections(columns, t) {
  return columns
    .map(({ fullAddress, warnings, questions }) => ({
      title: t('compare:pdf.askAbout', { address: fullAddress }),
      items: [...warnings, ...questions].map(({ text }) => text),
    }))
    .filter(({ items }) => items.length > 0);
}

/** Returns the HTML of `comparison`, without the rows that hold notes or reveal savings. */
export function renderComparisonPdf({ columns, groups, assumptions, currencyNote }, { date, t }) {
  const notes = [t('compare:pdf.legend'), assumptions, currencyNote].filter(Boolean);
  return renderPdfPage({
    title: t('compare:pdf.title', { count: columns.length }),
    subtitle: t('compare:pdf.subtitle', { date }),
    sections: [
      { columns: columns.map(({ fullAddress }) => ({ text: fullAddress })) },
      ...filterRows(groups, (row) => !row.isPrivate),
      { note: notes.join(' ') },
      ...buildChecklistSections(columns, t),
    ],
    disclaimer: t('common:disclaimer'),
  });
}
