html {
  color-scheme: dark;
}

* {
  scrollbar-width: none;
}
