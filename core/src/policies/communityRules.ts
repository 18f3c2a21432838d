import { MIN_MATCHING_AGE, MIN_SIGN_UP_AGE } from '../limits';
import type { Policy } from './policy';

export const COMMUNITY_RULES = {
  title: 'Community rules',
  summary: 'Friends and matches are real people',
  topics: [
    {
      id: 'kindness',
      title: 'Be kind',
      text: 'Pokes and kicks are slapstick between friends. Bullying, threats and hate are not. If someone asks you to stop, stop.',
    },
    {
      id: 'age',
      title: 'Be old enough',
      text: `You must be ${MIN_SIGN_UP_AGE} or older to use Poppet, and ${MIN_MATCHING_AGE} or older to meet strangers.`,
    },
    {
      id: 'content',
      title: 'Keep it clean',
      text: 'No sexual, violent or illegal names, messages, photos or voice messages.',
    },
    {
      id: 'childSafety',
      title: 'Keep children safe',
      text: 'Child sexual abuse and exploitation are banned in every form, including grooming and any sexual content that involves a minor. Report it from the profile, or write to support. We remove it, suspend the account and tell the authorities as the law requires.',
    },
    {
      id: 'honesty',
      title: 'Be honest',
      text: "Dress your avatar however you like, but don't pose as someone else or as our team. No spam, scams or advertising.",
    },
    {
      id: 'respect',
      title: 'Respect privacy',
      text: "Ask before you share someone's photos or details. Never give a match your address, password or money.",
    },
    {
      id: 'reporting',
      title: 'Speak up',
      text: "Open anyone's profile to block or report them, even after a block or if their account is gone. They aren't told who reported them. We can remove content and suspend an account that breaks these rules. If someone is in danger, call your local emergency number.",
    },
  ],
} as const satisfies Policy;
