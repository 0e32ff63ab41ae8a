@tailwind base;
@tailwind components;
@tailwind utilities;

/* Browser only: a phone ignores these selectors. */
@layer base {
  html {
    color-scheme: dark;
    background-color: theme('colors.page');
    -webkit-font-smoothing: antialiased;
  }

  div {
    scrollbar-width: thin;
    scrollbar-color: theme('colors.high') transparent;
  }

  body :focus-visible {
    outline: 2px solid theme('colors.ink');
    outline-offset: -2px;
  }

  /* A field shows focus on its frame. */
  body input:focus-visible,
  body textarea:focus-visible {
    outline: none;
  }
}
