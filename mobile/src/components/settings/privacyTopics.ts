import BookUser from 'lucide-react-native/icons/book-user';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { Topic } from './TopicRow';

export const PRIVACY_TOPICS: Topic[] = [
  {
    icon: Database,
    title: 'What we store',
    text: 'Your e-mail, display name, avatar, mood, settings, friends, blocks, invites, chats, coins and items. Also your time zone, when you were last active, and a token that lets notifications reach your phone.',
  },
  {
    icon: Eye,
    title: 'What others see',
    text: 'A match, or anyone who looks you up, sees your name, avatar and mood. Friends also see when you were last active. We never show your e-mail, but once it is verified, someone who knows it can find you.',
  },
  {
    icon: MessageCircle,
    title: 'Chats and photos',
    text: 'A chat is shown only to its two members. It is stored on our servers and is not end-to-end encrypted. A photo loses its location data before it leaves your phone, and gets a secret link that anyone who has it can open.',
  },
  {
    icon: BookUser,
    title: 'Contacts and invites',
    text: "If you allow it, your contacts' e-mail addresses are checked for accounts and not stored. Their names and numbers stay on your phone. We keep an address that you invite, to reward you when its owner joins.",
  },
  {
    icon: Flag,
    title: 'Reports',
    text: 'A report gives our team the reason, both accounts and a copy of the latest messages between them.',
  },
  {
    icon: Server,
    title: 'Who helps us',
    text: 'Google Firebase hosts accounts and data. Apple or Google delivers notifications, which can include the text of a message. An e-mail provider delivers invites.',
  },
  {
    icon: Smartphone,
    title: 'On this phone',
    text: 'Your profile, recent chats and unsent messages are saved so that Poppet works offline. Signing out removes them.',
  },
  {
    icon: Trash,
    title: 'Deleting your account',
    text: 'Delete account in Settings removes your profile, e-mail, friendships, coins and items. Messages and photos that you sent stay with the other person, from "Deleted user". Reports are kept.',
  },
];
