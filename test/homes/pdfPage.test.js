import { renderPdfPage } from '../../src/lib/pdf';

const MARKUP = '<img src=x onerror="run()">&';
const ESCAPED_MARKUP = '&lt;img src=x onerror=&quot;run()&quot;&gt;&amp;';

function buildPage(overrides) {
  return {
    title: 'Title',
    subtitle: 'Subtitle',
    sections: [],
    disclaimer: 'No advice',
    ...overrides,
  };
}

test('escapes every text slot', () => {
  const cell = { text: MARKUP, detail: MARKUP };
  const section = {
    title: MARKUP,
    columns: [cell],
    rows: [{ label: MARKUP, cells: [cell] }],
    items: [MARKUP],
    note: MARKUP,
  };

  const page = renderPdfPage({
    title: MARKUP,
    subtitle: MARKUP,
    sections: [section],
    disclaimer: MARKUP,
  });

  expect(page).not.toContain('<img');
  expect(page).toContain(ESCAPED_MARKUP);
});

test('ends with the disclaimer', () => {
  expect(renderPdfPage(buildPage())).toMatch(/<footer>No advice<\/footer>\s*<\/body>/);
});

test('marks a best cell with a tick as well as a tint', () => {
  const rows = [{ label: 'Price', cells: [{ text: '£1', isBest: true }] }];

  expect(renderPdfPage(buildPage({ sections: [{ rows }] }))).toContain('class="best">✓ £1');
});

test('renders nothing for omitted section parts', () => {
  const page = renderPdfPage(buildPage({ sections: [{ note: 'Only a note' }] }));

  expect(page).not.toMatch(/undefined|false|<table|<ul|<h2/);
});
