@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Literata-Bold';
  src: url('../../assets/fonts/Literata-Bold.ttf');
}

@font-face {
  font-family: 'Literata-BoldItalic';
  src: url('../../assets/fonts/Literata-BoldItalic.ttf');
}

@font-face {
  font-family: 'Literata-Italic';
  src: url('../../assets/fonts/Literata-Italic.ttf');
}

@font-face {
  font-family: 'Literata-Regular';
  src: url('../../assets/fonts/Literata-Regular.ttf');
}
