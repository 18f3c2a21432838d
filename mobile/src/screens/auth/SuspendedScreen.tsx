import type { ReportReason } from '@poppet/core';
import { SignOutHeader } from '../../components/auth/SignOutHeader';
import { Button } from '../../components/common/controls/Button';
import { AvatarIllustration } from '../../components/common/graphics/AvatarIllustration';
import { Screen } from '../../components/common/layout/Screen';
import { StateMessage } from '../../components/common/states/StateMessage';
import { useContactSupportTask } from '../../hooks/useContactSupportTask';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectUser } from '../../state/user/userSlice';

const REASON_TEXT: Record<ReportReason, string> = {
  harassment: 'for bullying or harassment',
  inappropriate_content: 'for inappropriate content',
  spam: 'for spam or a scam',
  underage: 'because you seem too young',
  other: 'for breaking the community rules',
};

export function SuspendedScreen() {
  const navigation = useAppNavigation();
  const avatar = useOwnAvatar();
  const reason = useAppSelector(state => selectUser(state).suspension?.reason ?? 'other');
  const contactSupportTask = useContactSupportTask();

  return (
    <Screen>
      <SignOutHeader />
      <StateMessage
        illustration={
          <AvatarIllustration avatar={avatar} moodId="mood_unhappy" heightRatio={0.26} />
        }
        title="Your account is suspended"
        message={`Our team suspended it ${REASON_TEXT[reason]}. You can't chat until that changes. If we got it wrong, tell us.`}
      >
        <Button label="Contact support" onPress={contactSupportTask.run} />
        <Button
          label="Community rules"
          variant="text"
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <Button
          label="Delete account"
          variant="text"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </StateMessage>
    </Screen>
  );
}
