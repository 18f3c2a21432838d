import lockImage from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import { PolicyPage } from '../../components/settings/PolicyPage';
import { PRIVACY_TOPICS } from '../../components/settings/privacyTopics';

export function PrivacyScreen() {
  return (
    <PolicyPage
      title="Privacy"
      heldImage={lockImage}
      summary="No ads and no trackers"
      topics={PRIVACY_TOPICS}
    />
  );
}
