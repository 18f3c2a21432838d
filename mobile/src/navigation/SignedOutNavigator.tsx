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
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
      <Stack.Screen name="Invitation" component={GuestInvitationScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
