/* Inter stands in for the system font, under the first name of react-native-web's font stack. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #151718;
}

body,
input {
  font-family: '-apple-system', sans-serif;
}

#root {
  display: flex;
}

/* A phone draws no persistent scrollbar. */
body * {
  scrollbar-width: none;
}

/* A covered screen keeps its layout on a phone. Without one, its FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
