@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: SourceSerif4-Regular;
  src: url('../assets/fonts/SourceSerif4-Regular.ttf');
}
@font-face {
  font-family: SourceSerif4-SemiBold;
  src: url('../assets/fonts/SourceSerif4-SemiBold.ttf');
}

html {
  display: flex;
  height: 100%;
  overflow: hidden;
  background: light-dark(#dad5c8, #08090b);
}

/* The body is the phone's screen. Its containment also confines dialogs, which are fixed. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  contain: strict;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

@media (min-width: 600px) and (hover: hover) and (pointer: fine) {
  body {
    width: 390px;
    height: min(844px, 100%);
    border-radius: 36px;
    box-shadow:
      0 0 0 1px #8884,
      0 16px 60px #0003;
  }
}

/* A phone draws no focus ring in a text field, and its switch has a white thumb in both states. */
input {
  outline: none;
}
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
