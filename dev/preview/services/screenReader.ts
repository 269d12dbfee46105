import type {ScreenReader} from '../../../src/shared/services';

/**
 * A browser cannot detect a screen reader, so the preview reports one only
 * when `localStorage` holds the key `preview:screenReader`.
 */
export function createBrowserScreenReader(): ScreenReader {
  const liveRegion = document.createElement('div');
  liveRegion.id = 'announcements';
  liveRegion.setAttribute('aria-live', 'assertive');
  liveRegion.style.cssText = 'position:fixed;clip-path:inset(50%)';
  document.body.append(liveRegion);

  return {
    subscribe(listener) {
      listener(localStorage.getItem('preview:screenReader') !== null);
      return () => {};
    },
    announce(message) {
      liveRegion.textContent = message;
    },
  };
}
