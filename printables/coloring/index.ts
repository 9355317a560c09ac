export { generateColoringPage } from './generateColoringPage';
export { drawThemeTile } from './themeTile';
