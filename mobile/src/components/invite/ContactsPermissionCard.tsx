import addressBookImage from '@lobehub/fluent-emoji-3d/assets/1f4d2.webp';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { Permission } from '../../hooks/usePermission';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { MenuGroup } from '../common/rows/MenuGroup';
import { AppText } from '../common/typography/AppText';

const REQUEST_TEXT = {
  title: "See who's already here",
  message:
    "We check your contacts' e-mail addresses for Poppet accounts. We don't keep the list, and we only write to people you invite.",
};
const DENIED_TEXT = {
  title: 'Contacts access is off',
  message:
    "Allow Contacts in your phone's Settings to see who is already here. E-mail invites work either way.",
};

export function ContactsPermissionCard({ permission }: { permission: Permission }) {
  const isDenied = permission.status === 'denied';
  const { title, message } = isDenied ? DENIED_TEXT : REQUEST_TEXT;

  return (
    <MenuGroup>
      <View style={styles.content}>
        <Image source={addressBookImage} style={styles.image} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
          <Button
            label={isDenied ? 'Open Settings' : 'Find my contacts'}
            size="compact"
            onPress={isDenied ? permission.openSettings : permission.request}
            style={styles.button}
          />
        </View>
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  image: { width: 44, height: 44 },
  text: { flex: 1, gap: spacing.xs },
  button: { alignSelf: 'flex-start' },
});
