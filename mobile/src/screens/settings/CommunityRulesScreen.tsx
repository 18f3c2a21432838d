import heartImage from '@lobehub/fluent-emoji-3d/assets/1f496.webp';
import { COMMUNITY_RULES } from '../../components/settings/communityRules';
import { PolicyPage } from '../../components/settings/PolicyPage';

export function CommunityRulesScreen() {
  return (
    <PolicyPage
      title="Community rules"
      heldImage={heartImage}
      summary="Every avatar is a real person"
      topics={COMMUNITY_RULES}
    />
  );
}
