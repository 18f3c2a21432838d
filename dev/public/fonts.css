/* Linux has neither phone's system font. Inter, where installed, is the closest match. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter-Regular');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter-Medium');
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter-SemiBold');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter-Bold');
}

/* Helvetica follows Roboto in the font list, ahead of Linux's monochrome emojis. */
@font-face {
  font-family: Helvetica;
  src: local('Noto Color Emoji');
  unicode-range: U+1F000-1FAFF;
}

/*
 * react-native-web ignores the line break strategies that AppText sets. A selector on the `style`
 * attribute would make Chromium serialize the style of every animated view on every frame.
 */
[dir='auto'] {
  text-wrap-style: pretty;
}
