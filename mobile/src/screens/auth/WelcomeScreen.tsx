import { use, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SessionEndContext, SessionEndNotice } from '../../components/auth/SessionEndNotice';
import { WelcomeScene } from '../../components/auth/WelcomeScene';
import { Button } from '../../components/common/controls/Button';
import { Wordmark } from '../../components/common/graphics/Wordmark';
import { AppText } from '../../components/common/typography/AppText';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useOpenPendingInvite } from '../../hooks/usePendingInvite';
import type { ScreenProps } from '../../routing/routes';
import { spacing } from '../../theme/tokens';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const paddingBottom = useBottomPadding();
  const endReason = use(SessionEndContext);
  const shouldSignIn = endReason === 'active' || endReason === 'unknown';
  const [sceneLayout, setSceneLayout] = useState<LayoutRectangle | null>(null);
  useOpenPendingInvite();

  return (
    <>
      <View
        testID="welcome-scene"
        style={styles.scene}
        onLayout={event => setSceneLayout(event.nativeEvent.layout)}
      >
        {sceneLayout && sceneLayout.width > 0 && (
          <WelcomeScene width={sceneLayout.width} height={sceneLayout.height} />
        )}
      </View>
      <View style={[styles.content, { paddingBottom }]}>
        <View style={styles.brand}>
          <Wordmark width={170} />
          {endReason ? (
            <SessionEndNotice reason={endReason} />
          ) : (
            <AppText color="textSecondary" align="center">
              {"Don't just say it. Act it out.\nFree, with no ads."}
            </AppText>
          )}
        </View>
        <Button
          label="Create account"
          variant={shouldSignIn ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label="Sign in"
          variant={shouldSignIn ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label="I have an invite code"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('InviteCode')}
          style={styles.codeButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden' },
  content: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  codeButton: { marginVertical: -spacing.sm },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
