@font-face {
  font-family: Ionicons;
  src: url('react-native-vector-icons/Fonts/Ionicons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#f9fafb, #0a0a0b);
}

#app {
  display: flex;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  color: #fff;
  background: #334155;
  box-shadow: 0 6px 24px #0005;
}
