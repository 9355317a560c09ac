import { useState } from 'react';

import type { HtmlDocument, SharedItem } from '../browser/deviceState';
import { printDocument } from '../browser/printer';
import { ShellDialog } from './ShellDialog';

type ShareDialogProps = { item: SharedItem };

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function downloadDocument({ html, fileName }: HtmlDocument): void {
  const uri = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  downloadFile(uri, fileName.replace(/\.pdf$/, '.html'));
  URL.revokeObjectURL(uri);
}

function SharePreview({ item }: ShareDialogProps) {
  switch (item.type) {
    case 'text':
      return <pre tabIndex={0}>{item.text}</pre>;
    case 'image':
      return <img src={item.uri} alt="Shared picture" />;
    case 'document':
      return (
        <>
          <iframe title="Shared document" sandbox="" srcDoc={item.html} />
          <p>
            A phone shares <strong>{item.fileName}</strong>. For that file here, choose Print and
            then Save as PDF.
          </p>
        </>
      );
  }
}

function ShareActions({ item }: ShareDialogProps) {
  const [copyLabel, setCopyLabel] = useState('Copy');

  function copyText(text: string) {
    navigator.clipboard.writeText(text).then(
      () => setCopyLabel('Copied'),
      () => setCopyLabel('Couldn’t copy'),
    );
  }

  switch (item.type) {
    case 'text':
      return (
        <button type="button" onClick={() => copyText(item.text)}>
          {copyLabel}
        </button>
      );
    case 'image':
      return (
        <button type="button" onClick={() => downloadFile(item.uri, 'Merrynook-photo.jpg')}>
          Download
        </button>
      );
    case 'document':
      return (
        <>
          <button type="button" onClick={() => printDocument(item)}>
            Print
          </button>
          <button type="button" onClick={() => downloadDocument(item)}>
            Download
          </button>
        </>
      );
  }
}

export function ShareDialog({ item }: ShareDialogProps) {
  const actions = (
    <>
      <ShareActions item={item} />
      <button>Close</button>
    </>
  );

  return (
    <ShellDialog title="Share sheet" actions={actions}>
      <SharePreview item={item} />
    </ShellDialog>
  );
}
