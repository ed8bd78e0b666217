html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  overscroll-behavior: none;
  user-select: none;
  -webkit-touch-callout: none;
}
#root {
  display: flex;
}
/* react-native-web resets outlines with a class, so this needs more than a pseudo-class. */
body :focus-visible {
  outline: 2px solid #fff6ea;
  outline-offset: -2px;
  /* A dark inner ring keeps the outline visible on gold. */
  box-shadow: inset 0 0 0 4px #14110e;
}
