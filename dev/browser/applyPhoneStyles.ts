import { readPreviewOption } from './previewOptions';

/** Makes the page behave like a phone's screen. With `?insets=true`, it also has a notch and a home indicator. */
export function applyPhoneStyles(): void {
  const hasInsets = window.self !== window.top || readPreviewOption('insets') === 'true';
  const style = document.createElement('style');
  style.textContent = `
    * { scrollbar-width: none; }
    body, #root { overflow: clip; }
    input, textarea { outline: none; }
    ${COVERED_SCREEN_RULE}
    ${hasInsets ? SAFE_AREA_RULE : ''}
  `;
  document.head.append(style);
}

// react-native-safe-area-context measures the padding of a hidden element that uses env(safe-area-inset-*).
const SAFE_AREA_RULE = '[style*="safe-area-inset"] { padding-top: 47px !important; padding-bottom: 34px !important; }';

// A phone keeps the layout of a covered screen. Without one, a virtualized list measures empty rows and renders them all.
const COVERED_SCREEN_RULE =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
