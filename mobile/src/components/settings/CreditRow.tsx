import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { Tag } from '../common/indicators/Tag';
import { Row } from '../common/rows/Row';
import { Sheet } from '../common/sheets/Sheet';
import { AppText } from '../common/typography/AppText';
import type { Credit } from './credits';
import { LICENSE_NOTICES } from './licenseNotices';

/** A tap opens the license notice. */
export function CreditRow({ name, license, copyright }: Credit) {
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const closeNotice = () => setIsNoticeOpen(false);

  return (
    <>
      <Row
        title={name}
        subtitle={`© ${copyright}`}
        trailing={<Tag label={license} />}
        onPress={() => setIsNoticeOpen(true)}
      />
      <Sheet isOpen={isNoticeOpen} onClose={closeNotice} accessibilityLabel={`${name} license`}>
        <View style={styles.notice}>
          <AppText role="heading" variant="subtitle">
            {name}
          </AppText>
          <AppText variant="label">Copyright © {copyright}</AppText>
          <AppText variant="secondary" color="textSecondary" selectable>
            {LICENSE_NOTICES[license].join('\n\n')}
          </AppText>
          <Button label="Done" variant="secondary" onPress={closeNotice} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
