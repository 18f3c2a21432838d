import { WORDMARK_BOUNDS, WORDMARK_PATH } from '@poppet/animation/content/wordmark';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme/tokens';

const { x, y, width: viewBoxWidth, height: viewBoxHeight } = WORDMARK_BOUNDS;

export function Wordmark({ width }: { width: number }) {
  return (
    <View accessible role="img" aria-label="Poppet">
      <Svg
        width={width}
        height={(width * viewBoxHeight) / viewBoxWidth}
        viewBox={`${x} ${y} ${viewBoxWidth} ${viewBoxHeight}`}
      >
        <Path d={WORDMARK_PATH} fill={colors.textPrimary} />
      </Svg>
    </View>
  );
}
