import { findItemOfKind } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { ERROR_TEXT } from '../../text/errorText';
import { colors, radii } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { Sheet } from '../common/sheets/Sheet';
import { SheetMessage } from '../common/sheets/SheetMessage';
import { ItemThumbnail } from '../scene/ItemThumbnail';
import type { ClipExport, ExportState } from './useClipExport';

const THUMBNAIL_SIZE = { width: 208, height: 156 };

/** The server reports no progress, so the bar animates over the typical duration of each step. */
const STEPS = {
  rendering: { message: 'Drawing every frame…', from: 0.03, to: 0.8, durationMs: 6000 },
  downloading: { message: 'Almost there…', from: 0.8, to: 0.98, durationMs: 1500 },
};

export function getExportNoun(itemId: string | null): string {
  return findItemOfKind('mood', itemId) ? 'sticker' : 'GIF';
}

function StepProgress({ step }: { step: keyof typeof STEPS }) {
  const { message, from, to, durationMs } = STEPS[step];
  const animation: CSSAnimationProperties = {
    animationName: { from: { transform: [{ scaleX: from }] }, to: { transform: [{ scaleX: to }] } },
    animationDuration: durationMs,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'both',
  };

  return (
    <View accessible role="progressbar" aria-label={message} style={styles.track}>
      <Animated.View key={step} style={[styles.bar, animation]} />
    </View>
  );
}

function ExportProgress({ state, start, cancel }: ClipExport & { state: ExportState }) {
  const { clip } = state;
  const noun = getExportNoun(clip.thumbnail.itemId);
  const illustration = (
    <View style={styles.thumbnail}>
      <ItemThumbnail {...clip.thumbnail} {...THUMBNAIL_SIZE} />
    </View>
  );

  if (state.step === 'failed') {
    return (
      <SheetMessage
        illustration={illustration}
        title={`Couldn't make your ${noun}`}
        message={ERROR_TEXT[state.errorCode]}
      >
        {state.errorCode !== 'export_limit_reached' && (
          <Button label="Try again" onPress={() => start(clip)} />
        )}
        <Button label="Not now" variant="secondary" onPress={cancel} />
      </SheetMessage>
    );
  }
  return (
    <SheetMessage
      illustration={illustration}
      title={`Making your ${noun}`}
      message={STEPS[state.step].message}
    >
      <StepProgress step={state.step} />
      <Button label="Cancel" variant="secondary" onPress={cancel} />
    </SheetMessage>
  );
}

export function ClipExportSheet({ state, start, cancel }: ClipExport) {
  return (
    <Sheet isOpen={state !== null} onClose={cancel} accessibilityLabel="Share an animation">
      {state && <ExportProgress state={state} start={start} cancel={cancel} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: radii.scene,
    overflow: 'hidden',
    backgroundColor: colors.accentBackground,
  },
  track: {
    height: 8,
    marginBottom: 12,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accentColor },
});
