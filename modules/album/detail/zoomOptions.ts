export const ZOOM_OPTIONS = {
  /** Also the scale of a double tap. */
  maxScale: 4,
  /** The library's long press cannot be turned off, and would cancel a pan that starts slowly. */
  longPressDuration: 60_000,
};
