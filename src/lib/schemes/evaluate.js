import { checkAvailability, checkCriteria } from './criteria';

const STATUS_ORDER = ['possibly_eligible', 'need_more_info', 'not_eligible'];

// The first outcome in this list that any check has determines the status.
const DECIDING_OUTCOMES = ['unmet', 'unknown', 'unconfirmed'];

function getStatus(decidingCheck) {
  if (!decidingCheck) return 'possibly_eligible';
  return decidingCheck.outcome === 'unmet' ? 'not_eligible' : 'need_more_info';
}

function getAvailability(checks) {
  if (checks.some(({ code }) => code === 'opensOn')) return 'notYetOpen';
  return checks.some(({ outcome }) => outcome === 'unmet') ? 'closed' : null;
}

/**
 * Tests `facts` against one scheme on the date `today` (YYYY-MM-DD). An unknown fact or an
 * unconfirmed rule never gives `not_eligible`. `decidingCheck` is null when every check is met.
 */
export function evaluateScheme(scheme, facts, today) {
  const availabilityChecks = checkAvailability(scheme, today);
  const checks = [...availabilityChecks, ...checkCriteria(scheme, facts)];
  const decidingCheck =
    DECIDING_OUTCOMES.map((outcome) => checks.find((check) => check.outcome === outcome)).find(
      Boolean,
    ) ?? null;
  const status = getStatus(decidingCheck);
  const unknownChecks = checks.filter(({ outcome }) => outcome === 'unknown');
  return {
    scheme,
    status,
    availability: getAvailability(availabilityChecks),
    checks,
    decidingCheck,
    missingFacts: status === 'not_eligible' ? [] : unknownChecks.map(({ code }) => code),
  };
}

/** Evaluates the schemes of `region`, ordered by status and then as in `schemes`. */
export function evaluateSchemes({ schemes, region, facts, today }) {
  const results = schemes
    .filter((scheme) => scheme.regions.includes(region))
    .map((scheme) => evaluateScheme(scheme, facts, today));
  return STATUS_ORDER.flatMap((status) => results.filter((result) => result.status === status));
}
