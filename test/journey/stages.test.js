import { findNextTask, getProgressEdits, summarizeStages } from '../../src/lib/journey';
import { parseStages } from './fixtures';

const ALL_DONE = Array(7).fill('x');

function getEdits({ before, after, currentStage }) {
  const stageRecords = Object.fromEntries(
    parseStages(...before).map(({ index, status }) => [index, { status }]),
  );
  return getProgressEdits({ stages: parseStages(...after), stageRecords, currentStage });
}

function getResultingStage(options) {
  const edit = getEdits(options).find(({ entity }) => entity === 'journey');
  return edit?.fields.currentStage ?? options.currentStage;
}

test.each([
  ['--', 'not_started'],
  ['x-', 'in_progress'],
  ['xx', 'done'],
  ['', 'not_started'],
])('a stage with tasks "%s" is %s', (pattern, expectedStatus) => {
  expect(parseStages(pattern)[0].status).toBe(expectedStatus);
});

describe('findNextTask', () => {
  test('starts at the current stage', () => {
    expect(findNextTask(parseStages('-', 'x-', '-'), 2).key).toBe('2.2');
  });

  test('wraps around to a skipped stage', () => {
    expect(findNextTask(parseStages('x-', 'x', 'x'), 3).key).toBe('1.2');
  });

  test('returns null when every task is done', () => {
    expect(findNextTask(parseStages(...ALL_DONE), 7)).toBeNull();
  });
});

describe('summarizeStages', () => {
  test('is finished when all seven stages are done', () => {
    expect(summarizeStages(parseStages(...ALL_DONE)).isFinished).toBe(true);
  });

  test('is not finished while a stage has no tasks', () => {
    expect(summarizeStages(parseStages(...ALL_DONE.slice(1))).isFinished).toBe(false);
  });

  test('stays below 100% while a task is open', () => {
    expect(summarizeStages(parseStages(`${'x'.repeat(499)}-`)).donePercent).toBe(99);
  });
});

describe('getProgressEdits', () => {
  test('writes nothing for a new journey', () => {
    expect(
      getProgressEdits({ stages: parseStages('--'), stageRecords: {}, currentStage: 1 }),
    ).toEqual([]);
  });

  test('writes only the status that changed', () => {
    expect(getEdits({ before: ['--', 'x-'], after: ['x-', 'x-'], currentStage: 1 })).toEqual([
      { entity: 'stage', key: '1', fields: { status: 'in_progress' } },
    ]);
  });

  test.each([
    ['advances past done stages', ['x-', 'x', '-'], ['xx', 'x', '-'], 1, 3],
    ['stays when another stage completes', ['-', '-'], ['-', 'x'], 1, 1],
    [
      'wraps around to a skipped stage',
      ['-', 'x', 'x', 'x', 'x', 'x', '-'],
      ['-', 'x', 'x', 'x', 'x', 'x', 'x'],
      7,
      1,
    ],
    ['stays when the journey finishes', ['x', 'x', 'x', 'x', 'x', 'x', '-'], ALL_DONE, 7, 7],
    ['keeps a done stage chosen manually', ['x', '--'], ['x', 'x-'], 1, 1],
    ['returns to a reopened predecessor', ['xx', '-'], ['x-', '-'], 2, 1],
    ['stays in progress when a stage reopens', ['xx', 'x-'], ['x-', 'x-'], 2, 2],
    [
      'moves to the reopened stage of a finished journey',
      ALL_DONE,
      ['x', '-', 'x', 'x', 'x', 'x', 'x'],
      7,
      2,
    ],
  ])('the current stage %s', (_, before, after, currentStage, expectedStage) => {
    expect(getResultingStage({ before, after, currentStage })).toBe(expectedStage);
  });
});
