/* The fonts that the native projects bundle, under their PostScript names. */

@font-face {
  font-family: Commissioner-Regular;
  src: url('../../../assets/fonts/Commissioner-Regular.ttf');
}

@font-face {
  font-family: Commissioner-Medium;
  src: url('../../../assets/fonts/Commissioner-Medium.ttf');
}

@font-face {
  font-family: Commissioner-SemiBold;
  src: url('../../../assets/fonts/Commissioner-SemiBold.ttf');
}

@font-face {
  font-family: Commissioner-Bold;
  src: url('../../../assets/fonts/Commissioner-Bold.ttf');
}

@font-face {
  font-family: FontAwesome6Free-Solid;
  font-weight: 900;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}
