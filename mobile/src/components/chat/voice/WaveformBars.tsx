import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getBarLevels } from './loudness';

export const BAR_PITCH = 4.5;
const BAR_WIDTH = 2.75;
const HEIGHT = 28;

interface WaveformBarsProps {
  loudness: string;
  width: number;
  color: string;
  opacity?: number;
}

/** All bars are one path, because each SVG element is a native view. */
export const WaveformBars = memo(function WaveformBars(props: WaveformBarsProps) {
  const { loudness, width, color, opacity } = props;
  const path = getBarLevels(loudness, Math.floor(width / BAR_PITCH))
    .map((level, index) => {
      const length = Math.max(0.5, level * (HEIGHT - BAR_WIDTH));
      return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
    })
    .join('');

  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={path}
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
});
