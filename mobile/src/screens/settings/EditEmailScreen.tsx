import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { useState } from 'react';
import { Button } from '../../components/common/controls/Button';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { EmptyState } from '../../components/common/states/EmptyState';
import { ChangeEmailForm } from '../../components/settings/ChangeEmailForm';
import { EmailStatusCard } from '../../components/settings/EmailStatusCard';
import type { ScreenProps } from '../../routing/routes';
import { useAppSelector } from '../../state/hooks';
import { selectAuthUser } from '../../state/session/sessionSlice';

export function EditEmailScreen({ navigation }: ScreenProps<'EditEmail'>) {
  const authUser = useAppSelector(selectAuthUser);
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const header = <BackHeader title="E-mail" />;

  if (pendingEmail !== null) {
    return (
      <Screen>
        {header}
        <EmptyState
          heldImage={letterImage}
          title="Check your inbox"
          message={`Unless another account uses ${pendingEmail}, a link is on its way there. Open it, then sign in with that address. Until then nothing changes.`}
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <FormScreen header={header}>
      {authUser && <EmailStatusCard authUser={authUser} />}
      <ChangeEmailForm onLinkSent={setPendingEmail} />
    </FormScreen>
  );
}
