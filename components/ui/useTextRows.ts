import isEqual from 'fast-deep-equal';
import { useState } from 'react';

type TextRow = { key: number; text: string; isNew: boolean };

function createRows(texts: readonly string[]): TextRow[] {
  return texts.map((text, key) => ({ key, text, isNew: false }));
}

function getTexts(rows: readonly TextRow[]): string[] {
  return rows.map((row) => row.text.trim()).filter(Boolean);
}

/** Editing state for a list of texts. Blank rows stay on screen but never reach `onChange`. */
export function useTextRows(texts: readonly string[], onChange: (texts: string[]) => void) {
  const [rows, setRows] = useState(() => createRows(texts));
  const [previousTexts, setPreviousTexts] = useState(texts);

  if (!isEqual(texts, previousTexts)) {
    setPreviousTexts(texts);
    const isExternalChange = !isEqual(texts, getTexts(rows));
    if (isExternalChange) setRows(createRows(texts));
  }

  function commitRows(newRows: TextRow[]) {
    setRows(newRows);
    onChange(getTexts(newRows));
  }

  function insertRow(index: number) {
    const key = Math.max(-1, ...rows.map((row) => row.key)) + 1;
    setRows([...rows.slice(0, index), { key, text: '', isNew: true }, ...rows.slice(index)]);
  }

  function updateRow(key: number, text: string) {
    commitRows(rows.map((row) => (row.key === key ? { ...row, text } : row)));
  }

  function removeRow(key: number) {
    commitRows(rows.filter((row) => row.key !== key));
  }

  return { rows, insertRow, updateRow, removeRow };
}
