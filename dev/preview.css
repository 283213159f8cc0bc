@font-face {
  font-family: DMSans-Regular;
  src: url('../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Medium;
  src: url('../assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: DMSans-SemiBold;
  src: url('../assets/fonts/DMSans-SemiBold.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../assets/fonts/DMSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#phone {
  position: relative;
  display: flex;
  height: 100%;
  overflow: clip;
}

/* A phone draws neither of these. */
#phone * {
  scrollbar-width: none;
}
#phone input,
#phone textarea {
  outline: none;
}

/* A phone's multiline input starts at one line and grows. */
#phone textarea {
  field-sizing: content;
}

/* Yoga's default, unlike CSS's. */
#phone svg {
  flex-shrink: 0;
}
