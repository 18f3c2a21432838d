import magnifierImage from '@lobehub/fluent-emoji-3d/assets/1f50e.webp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Illustration } from '../graphics/Illustration';
import { AppText } from '../typography/AppText';

interface NoResultsProps {
  message: string;
  image?: number;
  children?: ReactNode;
}

/** The empty state of a search or a section. It is short enough to stay visible above the keyboard. */
export function NoResults({ message, image = magnifierImage, children }: NoResultsProps) {
  return (
    <View style={styles.container}>
      <Illustration image={image} size={52} />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children && <View style={styles.button}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  button: { marginTop: spacing.sm },
});
