@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
  background: var(--color-page);
}
#root {
  display: flex;
}
:focus-visible {
  outline: 2px solid var(--color-brand);
}
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* A covered screen keeps its layout, as on a phone. At zero height, a list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As a flex container, the scroll view makes Chromium lay out all its content again on every keystroke. */
[data-testid='scroll-content'] {
  display: block !important;
}
