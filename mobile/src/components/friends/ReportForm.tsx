import { REPORT_REASONS, type ReportReason } from '@poppet/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTask } from '../../hooks/useTask';
import { selectBlockedUserIds } from '../../state/friends/blockSelectors';
import { useReportUserMutation } from '../../state/friends/friendRequests';
import { useAppSelector } from '../../state/hooks';
import { colors, radii } from '../../theme/tokens';
import { ConfirmButtons } from '../common/controls/ConfirmButtons';
import { SheetMessage } from '../common/sheets/SheetMessage';
import type { ProfileStepProps } from './profileActions';
import { RadioRow } from './RadioRow';

const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Bullying or harassment',
  inappropriate_content: 'Inappropriate content',
  spam: 'Spam or a scam',
  underage: 'They seem too young',
  other: 'Something else',
};

export function ReportForm({
  person: { userId, profile, conversationId },
  onComplete,
  onCancel,
}: ProfileStepProps) {
  const [reportUser] = useReportUserMutation();
  // Read only on mount: a report also blocks the user, which would change the text of the closing
  // sheet.
  const [wasBlocked] = useState(useAppSelector(selectBlockedUserIds).has(userId));
  const hasChat = useAppSelector(state => conversationId in state.conversations.entities);
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const reportTask = useTask(async (reason: ReportReason) => {
    await reportUser({ userId, reason }).unwrap();
    onComplete(`Thanks for telling us. ${profile.displayName} is blocked.`);
  });

  const evidenceText = hasChat
    ? 'Our team gets the latest messages of your chat.'
    : 'Our team gets your report.';
  const blockText = wasBlocked
    ? "They stay blocked, and won't be told."
    : "This also blocks them, and they won't be told.";

  return (
    <SheetMessage title={`Report ${profile.displayName}`} message={`${evidenceText} ${blockText}`}>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {REPORT_REASONS.map(reason => (
          <RadioRow
            key={reason}
            label={REASON_LABELS[reason]}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <ConfirmButtons
        confirmLabel={wasBlocked ? 'Send report' : 'Report and block'}
        isDestructive
        isConfirmDisabled={selectedReason === null}
        isBusy={reportTask.isRunning}
        onConfirm={() => selectedReason && reportTask.run(selectedReason)}
        onCancel={onCancel}
      />
    </SheetMessage>
  );
}

const styles = StyleSheet.create({
  reasons: { borderRadius: radii.tile, overflow: 'hidden', backgroundColor: colors.cardBackground },
});
