export const MAX_QUESTION_LENGTH = 1000;

const STEP_PATTERN = /^(\d+)\. ([^.]+\.) (.+)$/;

/** Counts code points, as the server does. */
export const countCharacters = (text) => [...text.trim()].length;

/**
 * Splits an answer into its lines. The last is the disclaimer, and one such as "1. Damp. Look
 * for stains." is a step.
 *
 * @returns {{paragraphs: {text: string, number?: string, label?: string}[], disclaimer: string}}
 */
export function parseAnswer(answer) {
  const lines = answer.split('\n');
  const paragraphs = lines.slice(0, -1).map((line) => {
    const [, number, label, text = line] = STEP_PATTERN.exec(line) ?? [];
    return { number, label, text };
  });
  return { paragraphs, disclaimer: lines.at(-1) };
}
