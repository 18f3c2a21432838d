import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';
import { colors } from '../../theme/tokens';

/** The parent view must provide the quiet zone, a light margin that scanners require. */
export const QrCodeImage = memo(function QrCodeImage({
  text,
  size,
}: {
  text: string;
  size: number;
}) {
  const modules = toQR(text);
  const sideLength = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % sideLength} ${Math.floor(index / sideLength)}h1v1h-1z` : '',
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
      <Path d={squares.join('')} fill={colors.accentBackground} />
    </Svg>
  );
});
