import type { ErrorCode } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useTask } from '../../../hooks/useTask';
import { sendText } from '../../../state/composer/sendThunks';
import { useAppDispatch } from '../../../state/hooks';
import type { EventChange } from '../../../state/outbox/eventChange';
import { changeDiscarded } from '../../../state/outbox/eventChangesSlice';
import { ERROR_TEXT } from '../../../text/errorText';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/typography/AppText';

const TITLES: Record<EventChange['type'], string> = {
  edit: 'Edit not saved.',
  reaction: 'Reaction not sent.',
  unsend: 'Not unsent.',
  cancel: 'Not canceled.',
};

/** Says why the server refused a change, and keeps the text of an edit. */
export function RefusedChangeNote({
  change,
  errorCode,
}: {
  change: EventChange;
  errorCode: ErrorCode;
}) {
  const dispatch = useAppDispatch();
  const discard = () => dispatch(changeDiscarded(change));
  const sendTask = useTask(async (body: string) => {
    await dispatch(sendText(change.conversationId, body));
    discard();
  });

  return (
    <View style={styles.note}>
      <AppText variant="caption" color="errorColor">
        {TITLES[change.type]} {ERROR_TEXT[errorCode]}
      </AppText>
      {change.type === 'edit' && <AppText selectable>{change.body}</AppText>}
      <View style={styles.buttons}>
        <Button label="Discard" variant="secondary" size="compact" onPress={discard} />
        {change.type === 'edit' && errorCode === 'edit_window_expired' && (
          <Button label="Send as new" size="compact" onPress={() => sendTask.run(change.body)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    width: '100%',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.bubble,
    backgroundColor: colors.cardBackground,
  },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
