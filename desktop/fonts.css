@font-face {
  font-family: 'SpaceGrotesk-Regular';
  src: url('../assets/fonts/SpaceGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'SpaceGrotesk-Medium';
  src: url('../assets/fonts/SpaceGrotesk-Medium.ttf');
}

@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('../assets/fonts/SpaceGrotesk-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: 'ArchivoBlack-Regular';
  src: url('../assets/fonts/ArchivoBlack-Regular.ttf');
}

@font-face {
  font-family: 'IM_FELL_English_SC';
  src: url('../assets/fonts/IM_FELL_English_SC.ttf');
}
