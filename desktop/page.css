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
  /* Parts the ring from a filled control. */
  box-shadow: inset 0 0 0 4px var(--page) !important;
}

[role='slider']:focus-visible {
  outline-offset: 4px;
  border-radius: 2px;
  box-shadow: none !important;
}

/* A field shows focus on its frame, and a backdrop is no control. */
:is(input, textarea, [tabindex='-1']:not([role])):focus-visible {
  outline: none;
  box-shadow: none !important;
}

/* Covered screens keep their layout, but need no painting. */
[inert] {
  visibility: hidden;
}
