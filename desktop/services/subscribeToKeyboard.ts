import type { KeyboardListener } from '@Services/InputServices';

const MODAL_SELECTOR = '[aria-modal="true"]';
const FORM_SELECTOR = 'input, textarea, [role="dialog"]';
/** Safari ends a composition before the keydown that confirms it, which has only this code. */
const IME_KEY_CODE = 229;

function isInside({ target }: Event, selector: string): boolean {
  return target instanceof Element && target.closest(selector) !== null;
}

function formatChord({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  const keyName = key.length === 1 ? key.toUpperCase().replace(' ', 'Space') : key;
  const parts = [(ctrlKey || metaKey) && 'Ctrl', altKey && 'Alt', shiftKey && 'Shift', keyName];
  return parts.filter(Boolean).join('+');
}

export function subscribeToKeyboard(listener: KeyboardListener): () => void {
  const controller = new AbortController();

  function interceptEvent<Type extends 'keydown' | 'paste' | 'copy'>(
    type: Type,
    handleEvent: (event: DocumentEventMap[Type]) => boolean,
  ): void {
    document.addEventListener(
      type,
      (event) => {
        if (isInside(event, MODAL_SELECTOR) || !handleEvent(event)) return;
        event.preventDefault();
        event.stopPropagation();
      },
      // react-native-web's TextInput stops a keydown from bubbling.
      { capture: true, signal: controller.signal },
    );
  }

  interceptEvent('keydown', (event) => {
    // Autofill dispatches a keydown without a key.
    if (!event.key || event.isComposing || event.keyCode === IME_KEY_CODE) return false;
    return listener.onKey(formatChord(event), isInside(event, FORM_SELECTOR));
  });
  interceptEvent('paste', (event) => {
    const text = event.clipboardData?.getData('text/plain') ?? '';
    return listener.onPaste?.(text, isInside(event, FORM_SELECTOR)) ?? false;
  });
  interceptEvent('copy', (event) => {
    const text = listener.onCopy?.() ?? null;
    if (text !== null) event.clipboardData?.setData('text/plain', text);
    return text !== null;
  });
  return () => controller.abort();
}
