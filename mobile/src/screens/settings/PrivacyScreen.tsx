import lockImage from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import { PRIVACY_POLICY } from '@poppet/core';
import Ban from 'lucide-react-native/icons/ban';
import BookUser from 'lucide-react-native/icons/book-user';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { PolicyPage } from '../../components/settings/PolicyPage';

const ICONS = {
  storedData: Database,
  visibility: Eye,
  chats: MessageCircle,
  removedContent: Undo2,
  blocks: Ban,
  reports: Flag,
  invites: BookUser,
  sharing: Link,
  abusePrevention: ShieldCheck,
  providers: Server,
  device: Smartphone,
  deletion: Trash,
};

export function PrivacyScreen() {
  return <PolicyPage policy={PRIVACY_POLICY} icons={ICONS} heldImage={lockImage} />;
}
