import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { ClipExportSheet, getExportNoun } from '../../share/ClipExportSheet';
import { useClipExport, type ExportedClip } from '../../share/useClipExport';

/** Sits beside the screenshot button. It stays mounted without a `clip`, so that an export goes on. */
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
          <View style={styles.pill}>
            <AppText variant="label" style={styles.label}>
              {noun}
            </AppText>
          </View>
        </Touchable>
      )}
      <ClipExportSheet {...clipExport} />
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    height: sizes.touchTarget - spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.overlayBackground,
  },
  label: { textTransform: 'uppercase' },
});
