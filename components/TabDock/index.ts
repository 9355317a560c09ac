export { TabDock } from './TabDock';
