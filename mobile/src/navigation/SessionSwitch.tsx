import { SignUpContext, useSignUpFlow } from '../components/auth/useSignUpFlow';
import { useSignedInUserId } from '../hooks/useSignedInUserId';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { NavigationRoot } from './NavigationRoot';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutNavigator } from './SignedOutNavigator';

export function SessionSwitch() {
  const userId = useSignedInUserId();
  const signUpFlow = useSignUpFlow();
  if (userId === undefined) return <LaunchScreen />;

  return (
    <SignUpContext value={signUpFlow}>
      {userId === null || signUpFlow.isRunning ? (
        <NavigationRoot>
          <SignedOutNavigator />
        </NavigationRoot>
      ) : (
        <SignedInRoot key={userId} userId={userId} />
      )}
    </SignUpContext>
  );
}
