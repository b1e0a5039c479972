import { addMutation, takeBatch } from '../../src/lib/outbox';

const buildEdit = (id, key, fields) => ({ id, entity: 'task', key, fields, editedAtMs: 0 });
const buildOutbox = (...edits) => edits.reduce(addMutation, []);
const listIds = (mutations) => mutations.map(({ id }) => id);

test('replaces an earlier edit of the same field', () => {
  const outbox = buildOutbox(
    buildEdit('a', 'x', { title: 'A' }),
    buildEdit('b', 'x', { title: 'B' }),
  );

  expect(listIds(outbox)).toEqual(['b']);
});

test('keeps an earlier edit of another field', () => {
  const outbox = buildOutbox(
    buildEdit('a', 'x', { title: 'A' }),
    buildEdit('b', 'x', { done: true }),
  );

  expect(listIds(outbox)).toEqual(['a', 'b']);
});

test('keeps a creation complete when one of its fields is edited', () => {
  const [creation] = buildOutbox(
    buildEdit('a', 'x', { title: 'A', stageIndex: 1 }),
    buildEdit('b', 'x', { title: 'B' }),
  );

  expect(creation.fields).toEqual({ title: 'B', stageIndex: 1 });
});

test('orders records by their first edit', () => {
  const outbox = buildOutbox(
    buildEdit('a', 'x', { title: 'A' }),
    buildEdit('b', 'y', { title: 'B' }),
    buildEdit('c', 'x', { title: 'C' }),
  );

  expect(listIds(outbox)).toEqual(['c', 'b']);
});

test('limits a batch to 500 mutations', () => {
  const mutations = Array.from({ length: 501 }, (_, index) => buildEdit(index, index, {}));

  expect(takeBatch(mutations)).toHaveLength(500);
});

test('limits a batch of multi-byte text to 500 KB', () => {
  const fields = { notes: '€'.repeat(5000) };
  const mutations = Array.from({ length: 100 }, (_, index) => buildEdit(index, index, fields));

  expect(Buffer.byteLength(JSON.stringify(takeBatch(mutations)))).toBeLessThan(500000);
});
