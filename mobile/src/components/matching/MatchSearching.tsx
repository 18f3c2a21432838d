import { useWindowDimensions } from 'react-native';
import { useArtHeight } from '../../hooks/useArtHeight';
import { Button } from '../common/controls/Button';
import { StateMessage } from '../common/states/StateMessage';
import { SearchCountdown } from './SearchCountdown';
import { SearchRadar } from './SearchRadar';

const MAX_RADAR_HEIGHT_RATIO = 0.44;
const MAX_RADAR_WIDTH_RATIO = 0.92;

export function MatchSearching({
  expiresAt,
  onCancel,
}: {
  expiresAt: number;
  onCancel: () => void;
}) {
  const maxRadarWidth = Math.round(useWindowDimensions().width * MAX_RADAR_WIDTH_RATIO);
  const radarSize = Math.min(maxRadarWidth, useArtHeight(MAX_RADAR_HEIGHT_RATIO));

  return (
    <StateMessage
      illustration={<SearchRadar size={radarSize} />}
      title="Finding someone new…"
      message="They only see your name, avatar and mood."
    >
      <SearchCountdown expiresAt={expiresAt} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </StateMessage>
  );
}
