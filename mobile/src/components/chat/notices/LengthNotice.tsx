import { MAX_EVENT_BODY_LENGTH } from '@poppet/core';
import { StyleSheet } from 'react-native';
import { ERROR_TEXT } from '../../../text/errorText';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';

const MIN_COUNTED_LENGTH = MAX_EVENT_BODY_LENGTH - 100;

export function LengthNotice({ length }: { length: number }) {
  if (length < MIN_COUNTED_LENGTH) return null;

  const excessLength = length - MAX_EVENT_BODY_LENGTH;
  return excessLength > 0 ? (
    <AppText role="alert" variant="caption" color="errorColor" align="right" style={styles.text}>
      {ERROR_TEXT.body_too_long} Remove {excessLength}.
    </AppText>
  ) : (
    <AppText variant="caption" color="textSecondary" align="right" style={styles.text}>
      {length} / {MAX_EVENT_BODY_LENGTH}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
