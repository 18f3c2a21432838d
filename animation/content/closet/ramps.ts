import type { AvatarColors } from '@poppet/core';

/** The three tones of a surface that is lit from the upper left. */
export interface Ramp {
  light: string;
  base: string;
  shade: string;
}

export const WHITE = '#FFFFFF';
export const INK = '#2A1A30';

export const SKIN_RAMPS: Record<string, Ramp> = {
  skin_porcelain: { light: '#FFF3EA', base: '#FDE2D2', shade: '#EFBDA9' },
  skin_ivory: { light: '#FFEADB', base: '#FBD3BA', shade: '#EDAE93' },
  skin_rose: { light: '#FFDFD2', base: '#F8C2B0', shade: '#E59A88' },
  skin_cream: { light: '#FFEBCB', base: '#F7D5A9', shade: '#E2B080' },
  skin_peach: { light: '#FFD9B8', base: '#F6BE97', shade: '#E29873' },
  skin_sand: { light: '#F7D6A8', base: '#EABD88', shade: '#CF9863' },
  skin_honey: { light: '#F1BE8B', base: '#DFA06B', shade: '#C27C4E' },
  skin_olive: { light: '#E5BD90', base: '#D0A070', shade: '#AF7B50' },
  skin_amber: { light: '#E3A872', base: '#CE8B52', shade: '#AC6A39' },
  skin_terracotta: { light: '#D99C76', base: '#C27E58', shade: '#9F5C3D' },
  skin_bronze: { light: '#CF9463', base: '#B67646', shade: '#945631' },
  skin_sienna: { light: '#C08358', base: '#A3653E', shade: '#7E4529' },
  skin_chestnut: { light: '#B0754B', base: '#8E5533', shade: '#6A3921' },
  skin_mahogany: { light: '#A56347', base: '#80452F', shade: '#5C2C1F' },
  skin_umber: { light: '#9A6640', base: '#74472A', shade: '#522F1A' },
  skin_ebony: { light: '#84543D', base: '#5E3929', shade: '#43251A' },
};

export const HAIR_RAMPS: Record<AvatarColors['hair'], Ramp> = {
  black: { light: '#403F48', base: '#232228', shade: '#151418' },
  espresso: { light: '#7A5447', base: '#4F332B', shade: '#33201C' },
  brown: { light: '#A9683F', base: '#7C4426', shade: '#582C17' },
  caramel: { light: '#DBA263', base: '#B67A3E', shade: '#8A5426' },
  auburn: { light: '#C9603F', base: '#9C3B26', shade: '#6F2418' },
  ginger: { light: '#FFA25C', base: '#EE7434', shade: '#C24F1D' },
  blond: { light: '#FFE49A', base: '#F4C45C', shade: '#CE9435' },
  platinum: { light: '#FFF8E2', base: '#F1E1B8', shade: '#C9B183' },
  grey: { light: '#C6C6D2', base: '#9999AA', shade: '#6E6E82' },
  white: { light: '#FFFFFF', base: '#E9E7F1', shade: '#B7B3CA' },
  pink: { light: '#FFB3D9', base: '#F77FBA', shade: '#D4549A' },
  red: { light: '#FF7474', base: '#E23A4B', shade: '#AC2139' },
  purple: { light: '#BD97FF', base: '#9161E8', shade: '#693EBB' },
  blue: { light: '#7DB6FF', base: '#4583EC', shade: '#2C5ABB' },
  teal: { light: '#6BE3DA', base: '#24B7B5', shade: '#14878F' },
  green: { light: '#9AE27F', base: '#5AB957', shade: '#378A42' },
};

export const EYE_RAMPS: Record<AvatarColors['eyes'], Ramp> = {
  espresso: { light: '#7D5240', base: '#4D2F25', shade: '#2B1915' },
  brown: { light: '#BE7A42', base: '#8A4B25', shade: '#4F2A1B' },
  amber: { light: '#F7BE55', base: '#CF8624', shade: '#7D4A17' },
  hazel: { light: '#B9B35C', base: '#857B35', shade: '#4F4423' },
  green: { light: '#6BDBA6', base: '#2FA37A', shade: '#1E5B52' },
  blue: { light: '#86C8FF', base: '#3F8BE0', shade: '#294B91' },
  grey: { light: '#BCC8D6', base: '#8090A4', shade: '#495268' },
  violet: { light: '#B0A6FF', base: '#7A63F5', shade: '#44349B' },
};

export const CLOTHING_RAMPS: Record<AvatarColors['top'], Ramp> = {
  violet: { light: '#948DFF', base: '#6C63FF', shade: '#4B41D6' },
  denim: { light: '#6C9BE0', base: '#4674C4', shade: '#31549B' },
  sky: { light: '#A5E0FF', base: '#66C2F7', shade: '#3B9ADB' },
  mint: { light: '#7DEBC8', base: '#34CFA4', shade: '#17A588' },
  olive: { light: '#9BB068', base: '#738A47', shade: '#526633' },
  yellow: { light: '#FFE47A', base: '#FFC83D', shade: '#E89C18' },
  orange: { light: '#FFB36B', base: '#FF8C3A', shade: '#DE661C' },
  coral: { light: '#FF9B8F', base: '#FF6B6B', shade: '#DE4558' },
  pink: { light: '#FFC2DF', base: '#FB93C3', shade: '#DF66A2' },
  sand: { light: '#F0DBB6', base: '#D9BB8B', shade: '#B39362' },
  white: { light: '#FFFFFF', base: '#F1EDF6', shade: '#C9C1DA' },
  charcoal: { light: '#616889', base: '#424865', shade: '#2C3049' },
};

export const GOLD_RAMP: Ramp = { light: '#FFF0A8', base: '#FFC83D', shade: '#DE9215' };
export const LEATHER_RAMP: Ramp = { light: '#C98D57', base: '#A0642F', shade: '#6E4020' };
export const RED_RAMP: Ramp = { light: '#FF7A7A', base: '#E63950', shade: '#B02240' };
