import { MIN_SIGN_UP_AGE } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { Button } from '../common/controls/Button';
import { AppText } from '../common/typography/AppText';

export function SignUpTerms() {
  const navigation = useAppNavigation();

  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        By creating an account you confirm that you are {MIN_SIGN_UP_AGE} or older and agree to the
        community rules.
      </AppText>
      <View style={styles.links}>
        <Button
          label="Community rules"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <Button
          label="Privacy"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
