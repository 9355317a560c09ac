// 50 code points of at most 4 bytes each stay under the 255-byte limit on file names.
const MAX_NAME_LENGTH = 50;

// ASCII punctuation and whitespace are either reserved in paths or percent-encoded in the
// name of the iOS print job.
const SEPARATOR_PATTERN = /[^a-zA-Z0-9\u00c0-\uffff]+/g;

export function createPdfFileName(title: string): string {
  const hyphenated = title.replace(/['’]/g, '').replace(SEPARATOR_PATTERN, '-');
  const name = [...hyphenated].slice(0, MAX_NAME_LENGTH).join('').replace(/^-|-$/g, '');
  return `${name || 'Merrynook'}.pdf`;
}
