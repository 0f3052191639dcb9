/* The editor widens its drawer for the preview, and keeps Save in view below a long form. */
dialog:has(.library-editor) {
  width: 72rem;
}
.library-editor > form > div:last-child {
  position: sticky;
  bottom: -1.5rem;
  margin: 0 -1.5rem -1.5rem;
  padding: 0.75rem 1.5rem;
  border-top: 1px solid var(--color-line);
  background: white;
}
.library-editor > form > [role='alert'] {
  position: sticky;
  bottom: 3rem;
}
.library-editor :is(input, textarea, select, button) {
  scroll-margin-block: 6rem;
}
.library-editor button[aria-disabled='true'] {
  opacity: 0.35;
}

/* A week reads as a timetable: each day's name beside its hours. */
.week-fields > div {
  display: grid;
  grid-template-columns: 6rem 1fr;
  align-items: center;
}
.week-fields > div > p {
  grid-column: 2;
}
