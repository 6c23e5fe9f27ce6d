@font-face {
  font-family: 'Literata-Italic';
  src: url('../../assets/fonts/Literata-Italic.ttf');
}
@font-face {
  font-family: 'Literata-Regular';
  src: url('../../assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../../assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: 'OpenDyslexicThree-Bold';
  src: url('../../assets/fonts/OpenDyslexicThree-Bold.ttf');
}
@font-face {
  font-family: 'OpenDyslexicThree-Regular';
  src: url('../../assets/fonts/OpenDyslexicThree-Regular.ttf');
}
@font-face {
  font-family: 'SourceSans3-Italic';
  src: url('../../assets/fonts/SourceSans3-Italic.ttf');
}
@font-face {
  font-family: 'SourceSans3-Regular';
  src: url('../../assets/fonts/SourceSans3-Regular.ttf');
}
@font-face {
  font-family: 'SourceSans3-SemiBold';
  src: url('../../assets/fonts/SourceSans3-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
#root:has(.phone-frame) {
  align-items: center;
  background: #1f3035;
  justify-content: center;
}
.phone-frame {
  border: 8px solid #0f1a1b;
  border-radius: 32px;
  height: min(844px, 100vh - 40px);
  width: 390px;
}

/* Phones detach an inactive tab. A browser keeps its controls focusable. */
[aria-hidden='true'] :is(a, button, input, textarea, [tabindex]) {
  visibility: hidden;
}
