import { MIN_MATCHING_AGE, MIN_SIGN_UP_AGE } from '@poppet/core';
import Cake from 'lucide-react-native/icons/cake';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import ImageOff from 'lucide-react-native/icons/image-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { Topic } from './TopicRow';

export const COMMUNITY_RULES: Topic[] = [
  {
    icon: Heart,
    title: 'Be kind',
    text: 'Pokes and kicks are slapstick between friends. Bullying, threats and hate are not. If someone asks you to stop, stop.',
  },
  {
    icon: Cake,
    title: 'Be old enough',
    text: `You must be ${MIN_SIGN_UP_AGE} or older to use Poppet, and ${MIN_MATCHING_AGE} or older to meet strangers.`,
  },
  {
    icon: ImageOff,
    title: 'Keep it clean',
    text: 'No sexual, violent or illegal messages or photos, and never anything that puts a child at risk.',
  },
  {
    icon: UserRoundCheck,
    title: 'Be honest',
    text: "Dress your avatar however you like, but don't pose as a real person. No spam, scams or advertising.",
  },
  {
    icon: EyeOff,
    title: 'Respect privacy',
    text: "Ask before you share someone's photos or details. Never give a match your address, password or money.",
  },
  {
    icon: Flag,
    title: 'Speak up',
    text: "Open anyone's profile to block or report them. They aren't told. We can suspend an account that breaks these rules. If someone is in danger, call your local emergency number.",
  },
];
