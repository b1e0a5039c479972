import { STARTER_TEMPLATES } from './starterTemplates';

const SELLING_BUYER_TYPES = ['moving_up', 'downsizing'];
const TEMPLATE_FLAGS = ['isCashPurchase', 'isSelling', 'isInvestor'];
const STARTER_KEYS = new Set(STARTER_TEMPLATES.map((template) => template.key));

/**
 * Resolves the `journey` record to the values that select starter templates. It reads no
 * user-owned data, so both partners get the same result.
 */
export function getJourneyProfile({ region, buyerType, firstPurchase, isCashPurchase, isSelling }) {
  return {
    region,
    isInvestor: buyerType === 'investor',
    isCashPurchase: isCashPurchase ?? buyerType === 'downsizing',
    isSelling: isSelling ?? (SELLING_BUYER_TYPES.includes(buyerType) && !firstPurchase),
  };
}

function matchesProfile(template, profile) {
  return (
    (template.regions?.includes(profile.region) ?? true) &&
    TEMPLATE_FLAGS.every((flag) => template[flag] === undefined || template[flag] === profile[flag])
  );
}

function buildTask(key, record) {
  return {
    key,
    stageIndex: record.stageIndex,
    title: record.title,
    done: record.done ?? false,
    dueAt: record.dueAt ?? null,
    remindAt: record.remindAt ?? null,
    hint: null,
    tool: null,
  };
}

function listStarterTasks({ records, profile, getTemplateText }) {
  return STARTER_TEMPLATES.filter(({ key, ...template }) =>
    key in records ? !records[key].isDeleted : matchesProfile(template, profile),
  ).map(({ key, slug, stageIndex, tool = null }) => {
    const record = records[key] ?? {};
    const { title, hint } = getTemplateText(slug);
    return { ...buildTask(key, record), stageIndex, title: record.title ?? title, hint, tool };
  });
}

function compareCreationOrder([leftKey, left], [rightKey, right]) {
  const difference = Date.parse(left.createdAt) - Date.parse(right.createdAt);
  return difference || (leftKey < rightKey ? -1 : 1);
}

/** A record without `title` or `stageIndex` belongs to a template of a newer app version. */
function listCustomTasks(records) {
  return Object.entries(records)
    .filter(([key]) => !STARTER_KEYS.has(key))
    .filter(([, record]) => !record.isDeleted && record.title && record.stageIndex)
    .sort(compareCreationOrder)
    .map(([key, record]) => buildTask(key, record));
}

/**
 * Merges the starter templates with the synced task `records`. A template that has a record is
 * kept even when it no longer matches `profile`, so a profile change swaps only unedited tasks.
 *
 * @param {object} options
 * @param {Record<string, object>} options.records Task fields by key.
 * @param {object} options.profile Result of `getJourneyProfile`.
 * @param {(slug: string) => {title: string, hint: string}} options.getTemplateText
 */
export function listTasks({ records, profile, getTemplateText }) {
  return [...listStarterTasks({ records, profile, getTemplateText }), ...listCustomTasks(records)];
}

/** Collapses whitespace, including the line breaks of pasted text. */
export function normalizeTaskTitle(text) {
  return text.replace(/\s+/g, ' ').trim();
}
