import Sticker from 'lucide-react-native/icons/sticker';
import { StyleSheet, View } from 'react-native';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { ClipExportSheet, getExportNoun } from '../../share/ClipExportSheet';
import { useClipExport, type ExportedClip } from '../../share/useClipExport';

/** Stays mounted while `clip` is null, so that a running export is not aborted. */
export function ShareClipButton({ clip }: { clip: ExportedClip | null }) {
  const clipExport = useClipExport();
  const noun = getExportNoun(clip?.thumbnail.itemId ?? null);

  return (
    <>
      {clip && (
        <Touchable
          accessibilityLabel={`Share a ${noun}`}
          onPress={() => clipExport.start(clip)}
          style={styles.touchTarget}
        >
          <View style={styles.circle}>
            {noun === 'sticker' ? (
              <Sticker size={sizes.icon} color={colors.textPrimary} />
            ) : (
              <AppText variant="tileLabel" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {noun}
              </AppText>
            )}
          </View>
        </Touchable>
      )}
      <ClipExportSheet {...clipExport} />
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  circle: {
    width: sizes.touchTarget - spacing.xs,
    height: sizes.touchTarget - spacing.xs,
    justifyContent: 'center',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.overlayBackground,
  },
});
