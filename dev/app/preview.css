html {
  color-scheme: dark;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A browser scrolls an `overflow: hidden` box to its focused child, which offsets a playhead or a sheet. */
[aria-label='Timeline'] .overflow-hidden,
[role='dialog'] > div {
  overflow: clip !important;
}

/* A fling moves the pager by one page, as it does on a phone. */
[data-testid='feed-pager'] > * > * {
  scroll-snap-stop: always;
}
