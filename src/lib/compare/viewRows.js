import { evaluatePriority, filterKnownPriorities, getPriorityField } from '../quiz';
import { createMissingCell, qualifyCell } from './cells';

function createRatingRow(rater, { raters, t }) {
  function createCell({ home }) {
    const rating = home.ratings[rater.id];
    if (!rating) return createMissingCell(rater.isCurrentUser ? ['rating'] : undefined);
    return { text: String(rating), value: String(rating), isRating: true };
  }
  const labelKey = raters.length > 1 ? 'namedRating' : 'ownRating';
  return {
    key: `rating:${rater.id}`,
    label: t(`compare:rows.${labelKey}`, { name: rater.displayName }),
    best: 'highest',
    createCell,
  };
}

function createPrioritiesCell({ home }, context) {
  const { t } = context;
  const priorityIds = filterKnownPriorities(context.priorityIds);
  const metIds = priorityIds.filter((id) => evaluatePriority(home, id) === true);
  const unknownIds = priorityIds.filter((id) => evaluatePriority(home, id) === null);
  const unknownFields = [...new Set(unknownIds.map(getPriorityField))];
  if (metIds.length === 0 && unknownIds.length > 0) return createMissingCell(unknownFields);
  const cell = {
    text: t('compare:metCount', { metCount: metIds.length, totalCount: priorityIds.length }),
    detail: metIds.map((id) => t(`quiz:priorities.${id}.title`)).join(', '),
    // Ranked by the most it could meet, so that no other home is called best prematurely.
    value: String(metIds.length + unknownIds.length),
  };
  return qualifyCell(cell, { bound: 'atLeast', unknownFields }, context);
}

function createNotesCell({ home }) {
  return home.notes ? { text: home.notes, editFields: ['notes'] } : createMissingCell(['notes']);
}

export function listViewRows(entries, context) {
  return [
    ...context.raters.map((rater) => createRatingRow(rater, context)),
    {
      key: 'status',
      createCell: ({ home }) => ({ text: context.t(`homes:status.${home.status}`) }),
    },
    {
      key: 'priorities',
      isHidden: filterKnownPriorities(context.priorityIds).length === 0,
      best: 'highest',
      createCell: createPrioritiesCell,
    },
    { key: 'notes', isPrivate: true, isProse: true, createCell: createNotesCell },
  ];
}
