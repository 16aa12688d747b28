html,
body,
#root {
  height: 100%;
  margin: 0;
  overscroll-behavior: none;
}

body {
  background: var(--page, #111214);
  -webkit-font-smoothing: antialiased;
  /* As on a phone, only fields and text marked as selectable can be selected. */
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

* {
  scrollbar-width: thin;
  scrollbar-color: var(--scrollbar) transparent;
  caret-color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--focus);
  /* Drawn inside, so that no scrolling or clipped parent cuts it off. */
  outline-offset: -2px;
}

/* A field shows focus on its frame. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* Covered screens keep their layout, but need no painting. */
[inert] {
  visibility: hidden;
}
