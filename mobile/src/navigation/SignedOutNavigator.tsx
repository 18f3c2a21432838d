import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { GuestInvitationScreen } from '../screens/auth/GuestInvitationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { InviteCodeScreen } from '../screens/friends/InviteCodeScreen';
import { CommunityRulesScreen } from '../screens/settings/CommunityRulesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen name="InviteCode" getComponent={() => InviteCodeScreen} />
      <Stack.Screen name="Invitation" getComponent={() => GuestInvitationScreen} />
      <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
      <Stack.Screen name="CommunityRules" getComponent={() => CommunityRulesScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Stack.Navigator>
  );
}
