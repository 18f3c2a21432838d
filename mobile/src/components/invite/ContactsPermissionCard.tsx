import addressBookImage from '@lobehub/fluent-emoji-3d/assets/1f4d2.webp';
import { StyleSheet, View } from 'react-native';
import type { Permission } from '../../hooks/usePermission';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { Illustration } from '../common/graphics/Illustration';
import { MenuGroup } from '../common/rows/MenuGroup';
import { SheetMessage } from '../common/sheets/SheetMessage';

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

  return (
    <MenuGroup>
      <View style={styles.content}>
        <SheetMessage
          illustration={<Illustration image={addressBookImage} size={52} />}
          {...(isDenied ? DENIED_TEXT : REQUEST_TEXT)}
        >
          <Button
            label={isDenied ? 'Open Settings' : 'Find my contacts'}
            onPress={isDenied ? permission.openSettings : permission.request}
          />
        </SheetMessage>
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
