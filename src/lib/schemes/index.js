export { estimateBenefit } from './benefit';
export { evaluateScheme, evaluateSchemes } from './evaluate';
export { buildSchemeFacts } from './facts';
export { listOpenQuestions, SCHEME_QUESTIONS } from './questions';
