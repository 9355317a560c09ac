import type { ComponentType } from 'react';

import { Shell } from './Shell';
import { installTouchGuard } from './touchGuard';

/** shell.css narrows a desktop window to a column, and Dimensions must report that width. */
function constrainViewportWidth(): void {
  const viewport = window.visualViewport;
  if (!viewport) return;
  Object.defineProperty(viewport, 'width', {
    configurable: true,
    get: () => document.body.clientWidth / viewport.scale,
  });
  viewport.dispatchEvent(new Event('resize'));
}

/** Makes the page behave like a phone: its width, its touch handling and its system dialogs. */
export function withShell(App: ComponentType): ComponentType {
  constrainViewportWidth();
  installTouchGuard();

  return function AppWithShell() {
    return (
      <>
        <App />
        <Shell />
      </>
    );
  };
}
