import type { SharedContent } from '../phoneState';
import { SystemSheet } from './SystemSheet';

const SHARE_TARGETS = [
  { name: 'Messages', color: '#28A745' },
  { name: 'Mail', color: '#1A9BF0' },
  { name: 'Facebook', color: '#0866FF' },
  { name: 'Notes', color: '#C99700' },
];

interface ShareSheetProps {
  content: SharedContent;
  onClose: () => void;
}

export function ShareSheet({ content, onClose }: ShareSheetProps) {
  return (
    <SystemSheet title="Share sheet" closeLabel="Cancel" onClose={onClose}>
      {content.type === 'image' ? (
        <img className="shared-image" src={content.uri} alt="Shared image" />
      ) : (
        <p className="system-row">{content.text}</p>
      )}
      <div className="share-targets">
        {SHARE_TARGETS.map(({ name, color }) => (
          <button key={name} onClick={() => onClose()}>
            <span style={{ background: color }} aria-hidden>
              {name[0]}
            </span>
            {name}
          </button>
        ))}
      </div>
    </SystemSheet>
  );
}
