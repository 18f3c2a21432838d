import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListBottomPadding } from '../../../hooks/useListBottomPadding';
import { sizes, spacing } from '../../../theme/tokens';
import { COLLAPSED_SCENE_HEIGHT, getSceneHeight } from '../../scene/sceneLayout';

const SCENE_GAP = spacing.sm;

/**
 * The sheet has the constant height that fills the area under the collapsed scene, so it follows
 * the scene's edge without a new layout. Under the full scene, its end is below the screen.
 */
export function useDrawerLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listBottomPadding = useListBottomPadding();
  const sheetHeight = height - insets.top - sizes.header - COLLAPSED_SCENE_HEIGHT - SCENE_GAP;
  const offScreenHeight = getSceneHeight(width) - COLLAPSED_SCENE_HEIGHT;

  return {
    sheetHeight,
    // ActionSheet keeps the top inset of its parent free.
    parentStyle: { marginTop: SCENE_GAP - insets.top, height: sheetHeight + insets.top },
    paddingBottom: Math.max(offScreenHeight + insets.bottom + spacing.sm, listBottomPadding),
  };
}
