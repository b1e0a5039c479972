const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_FILE_BYTES = 20 * MEGABYTE;
// A name has at most 120 characters, of which the extension takes 4.
export const MAX_STEM_LENGTH = 116;
export const SIGNATURE_BYTE_COUNT = 4;

export const FILE_TYPES = {
  'application/pdf': { label: 'PDF', signature: [0x25, 0x50, 0x44, 0x46] },
  'image/jpeg': { label: 'JPG', signature: [0xff, 0xd8, 0xff] },
  'image/png': { label: 'PNG', signature: [0x89, 0x50, 0x4e, 0x47] },
};

/**
 * Applies the server's rules before an upload. The type comes from the content, not the name.
 *
 * @returns {{mimeType: string} | {problem: 'empty' | 'tooLarge' | 'unsupportedType'}}
 */
export function inspectFile({ sizeBytes, leadingBytes }) {
  if (sizeBytes === 0) return { problem: 'empty' };
  if (sizeBytes > MAX_FILE_BYTES) return { problem: 'tooLarge' };
  const mimeType = Object.keys(FILE_TYPES).find((type) =>
    FILE_TYPES[type].signature.every((byte, index) => leadingBytes[index] === byte),
  );
  return mimeType ? { mimeType } : { problem: 'unsupportedType' };
}

/** Rounds up, so that a file over the limit never reads as "20 MB". */
export function formatFileSize(sizeBytes, t) {
  if (sizeBytes <= 999 * KILOBYTE) {
    return t('documents:size.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) });
  }
  return t('documents:size.megabytes', { size: Math.ceil((sizeBytes * 10) / MEGABYTE) / 10 });
}

/** The server appends the extension that matches the content. */
export const removeExtension = (name) => name.replace(/\.(pdf|jpe?g|png)$/i, '');

/** Returns the stages that have documents, in order, but with `leadingStageIndex` first. */
export function groupByStage(documents, leadingStageIndex) {
  const getRank = (stageIndex) => (stageIndex === leadingStageIndex ? 0 : stageIndex);
  return [...new Set(documents.map(({ stageIndex }) => stageIndex))]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((stageIndex) => ({
      stageIndex,
      documents: documents.filter((document) => document.stageIndex === stageIndex),
    }));
}
