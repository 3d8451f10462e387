/* Until the app sets these properties from its theme, they follow the system. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #303334);
  --accent: light-dark(#3a55dd, #a3b2ff);
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8888 transparent;
}

/* The inner ring keeps the outline visible on any fill. Fields and sliders show their own focus. */
:focus-visible:not(input, textarea, [role='slider'], [tabindex='-1']) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--background);
}

/* The parts of the Gantt that a scroll moves. As compositor layers, they move without a repaint. */
[data-testid^='gantt-scroll'] {
  will-change: transform;
}

button,
[role='tab'],
[role='radio'],
[role='switch'] {
  user-select: none;
}

:lang(ko) {
  word-break: keep-all;
}

:lang(ja) {
  line-break: strict;
}

/* As on the phone, an icon keeps its size beside a long text. */
svg {
  flex-shrink: 0;
}

.splash {
  display: grid;
  gap: 24px;
  justify-items: center;
  margin: auto;
  font-family: system-ui, sans-serif;
}

.splash progress {
  width: 120px;
  height: 10px;
  accent-color: var(--accent);
}
