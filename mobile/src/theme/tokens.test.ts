import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { colors } from './tokens';

extend([accessibilityPlugin]);

const SURFACES = ['screenBackground', 'sheetBackground', 'cardBackground'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...SURFACES, 'raisedBackground', 'accentFill', 'errorFill', 'errorBackground'],
  textSecondary: [...SURFACES, 'inputBackground', 'accentBackground'],
  textOnSelected: ['selectedBackground'],
  accentText: [...SURFACES, 'inputBackground', 'accentBackground'],
  coinColor: SURFACES,
  errorColor: SURFACES,
  successColor: SURFACES,
};

describe.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))('%s', (textColor, backgrounds) => {
  it.each(backgrounds)('has a contrast of at least 4.5 on %s', background => {
    expect(colord(colors[textColor]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
