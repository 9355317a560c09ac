export { DocumentButtons } from './DocumentButtons';
export { DocumentPreview } from './DocumentPreview';
export { useDocumentExport } from './useDocumentExport';
