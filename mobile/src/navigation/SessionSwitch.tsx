import { SessionEndContext } from '../components/auth/SessionEndNotice';
import { SignUpContext, useSignUpFlow } from '../components/auth/useSignUpFlow';
import { useSignInState } from '../hooks/useSignInState';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { NavigationRoot } from './NavigationRoot';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutNavigator } from './SignedOutNavigator';

export function SessionSwitch() {
  const { userId, endReason } = useSignInState();
  const signUpFlow = useSignUpFlow();
  if (userId === undefined) return <LaunchScreen />;

  return (
    <SignUpContext value={signUpFlow}>
      {userId === null || signUpFlow.isRunning ? (
        <NavigationRoot>
          <SessionEndContext value={endReason}>
            <SignedOutNavigator />
          </SessionEndContext>
        </NavigationRoot>
      ) : (
        <SignedInRoot key={userId} userId={userId} />
      )}
    </SignUpContext>
  );
}
