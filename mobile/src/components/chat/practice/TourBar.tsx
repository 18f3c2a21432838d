import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { ProgressBar } from '../../common/indicators/ProgressBar';
import { AppText } from '../../common/typography/AppText';
import { TOUR_STEPS, type TourStep } from './practiceTour';

interface TourBarProps {
  tourIndex: number;
  onCommand: (command: TourStep['command']) => void;
}

/** Shows the progress of the tour, with a button that does its next step. */
export function TourBar({ tourIndex, onCommand }: TourBarProps) {
  const navigation = useAppNavigation();
  const step = TOUR_STEPS[tourIndex];

  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <AppText variant="captionStrong" color="textSecondary">
          {step ? `Step ${tourIndex + 1} of ${TOUR_STEPS.length}` : "You're ready"}
        </AppText>
        <ProgressBar
          fraction={tourIndex / TOUR_STEPS.length}
          height={spacing.xs}
          color={step ? 'accentColor' : 'successColor'}
          trackColor="raisedBackground"
        />
      </View>
      <Button
        label={step?.buttonLabel ?? 'Bring a friend'}
        size="compact"
        ignoresDoubleTap
        onPress={() => (step ? onCommand(step.command) : navigation.navigate('Invite'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    paddingVertical: 2,
    paddingLeft: spacing.lg,
    paddingRight: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  progress: { flex: 1, gap: spacing.xs },
});
