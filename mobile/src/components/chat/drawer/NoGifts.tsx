import giftImage from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Illustration } from '../../common/graphics/Illustration';
import { AppText } from '../../common/typography/AppText';

const IMAGE_HEIGHT_RATIO = 0.07;

export function NoGifts() {
  const imageSize = Math.round(useWindowDimensions().height * IMAGE_HEIGHT_RATIO);

  return (
    <View style={styles.container}>
      <Illustration image={giftImage} size={imageSize} />
      <AppText color="textSecondary" align="center">
        You have no gifts yet.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: spacing.sm },
});
