import heartImage from '@lobehub/fluent-emoji-3d/assets/1f496.webp';
import { COMMUNITY_RULES } from '@poppet/core';
import Cake from 'lucide-react-native/icons/cake';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { PolicyPage } from '../../components/settings/PolicyPage';

const ICONS = {
  kindness: Heart,
  age: Cake,
  content: ImageOff,
  childSafety: ShieldCheck,
  honesty: UserRoundCheck,
  respect: EyeOff,
  reporting: Flag,
};

export function CommunityRulesScreen() {
  return <PolicyPage policy={COMMUNITY_RULES} icons={ICONS} heldImage={heartImage} />;
}
