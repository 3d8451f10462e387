/** react-native-web activates these with Enter only. */
const SPACE_KEY_SELECTOR = '[role="switch"], [role="checkbox"], [role="radio"], [role="tab"]';

function addTooltip({ target }: PointerEvent): void {
  const button = target instanceof Element && target.closest<HTMLElement>('button[aria-label]');
  if (button && button.textContent === '') button.title = button.ariaLabel ?? '';
}

function activateWithSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(SPACE_KEY_SELECTOR))
    return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** Shows each icon button's label as a tooltip, and lets Space activate every control. */
export function installControlListeners(): void {
  document.addEventListener('pointerover', addTooltip);
  document.addEventListener('keydown', activateWithSpace);
}
