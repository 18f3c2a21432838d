import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { Button } from '../common/controls/Button';
import { EmptyState } from '../common/states/EmptyState';

export function NoChats() {
  const navigation = useAppNavigation();

  return (
    <EmptyState
      heldImage={letterImage}
      title="No chats yet — invite a friend"
      message="Pokes, gifts and trips to Paris take two."
    >
      <Button label="Invite" onPress={() => navigation.navigate('Invite')} />
      <Button
        label="Try it out"
        icon={Sparkles}
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('Practice')}
      />
    </EmptyState>
  );
}
