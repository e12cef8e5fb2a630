@import '@fontsource-variable/inter';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #151718;
}

#root {
  display: flex;
}

/* Inter stands in for the phone's system font, and a phone draws no persistent scrollbar. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}
