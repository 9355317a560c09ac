export { expect } from '@playwright/test';

export * from './accessibility';
export * from './api';
export * from './controls';
export * from './device';
export * from './fixtures';
export * from './screenshots';
