import addressBookImage from '@lobehub/fluent-emoji-3d/assets/1f4d2.webp';
import { StyleSheet, View } from 'react-native';
import type { Permission } from '../../hooks/usePermission';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { Illustration } from '../common/graphics/Illustration';
import { MenuGroup } from '../common/rows/MenuGroup';
import { SheetMessage } from '../common/sheets/SheetMessage';

export function ContactsPermissionCard({ permission }: { permission: Permission }) {
  const illustration = <Illustration image={addressBookImage} size={52} />;

  return (
    <MenuGroup>
      <View style={styles.content}>
        {permission.status === 'denied' ? (
          <SheetMessage
            illustration={illustration}
            title="Contacts access is off"
            message="Allow Contacts in your phone's Settings to see who is already here. E-mail invites work either way."
          >
            <Button label="Open Settings" onPress={permission.openSettings} />
          </SheetMessage>
        ) : (
          <SheetMessage
            illustration={illustration}
            title="See who's already here"
            message="We check your contacts' e-mail addresses for Poppet accounts. We don't keep the list, and we only write to people you invite."
          >
            <Button label="Find my contacts" onPress={permission.request} />
          </SheetMessage>
        )}
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
