import { Button } from '../../components/common/controls/Button';
import { Invitation } from '../../components/invite/Invitation';
import type { ScreenProps } from '../../routing/routes';

export function GuestInvitationScreen({ navigation, route }: ScreenProps<'Invitation'>) {
  return (
    <Invitation
      code={route.params.code}
      getContent={({ displayName }) => ({
        title: `${displayName} invited you to Poppet`,
        message: 'Make your avatar, and act out your chat together.',
        buttons: (
          <>
            <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
            <Button
              label="Sign in"
              variant="secondary"
              onPress={() => navigation.navigate('SignIn')}
            />
          </>
        ),
      })}
    />
  );
}
