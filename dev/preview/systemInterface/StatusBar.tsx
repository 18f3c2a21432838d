import { usePhoneState } from '../phoneState';
import { previewSystemSettings } from '../services/previewSystemSettings';

export function StatusBar({ height }: { height: number }) {
  const { lastHaptic, lastEffect, audioActivity } = usePhoneState();

  return (
    <button
      className="status-bar"
      style={{ height }}
      aria-label="Status bar"
      onClick={previewSystemSettings.openAppSettings}
    >
      {audioActivity && <span className="audio-indicator" role="img" aria-label={audioActivity} />}
      {lastEffect && (
        <span
          key={lastEffect.playedAt}
          className="haptic-indicator"
          aria-label={`Sound effect: ${lastEffect.asset}`}
        >
          ♪
        </span>
      )}
      {lastHaptic && (
        <svg
          key={lastHaptic.playedAt}
          className="haptic-indicator"
          aria-label={`Haptic: ${lastHaptic.type}`}
          viewBox="0 0 16 13"
        >
          <path d="M0 4h2v5H0zM4 0h8v13H4zM14 4h2v5h-2z" />
        </svg>
      )}
      <svg viewBox="0 0 76 13" aria-hidden>
        <rect y="8" width="3.2" height="4.5" rx="1" />
        <rect x="5" y="6" width="3.2" height="6.5" rx="1" />
        <rect x="10" y="3.5" width="3.2" height="9" rx="1" />
        <rect x="15" y="0.5" width="3.2" height="12" rx="1" />
        <path
          d="M26.5 4.6a10.6 10.6 0 0 1 15 0M29.3 7.6a6.6 6.6 0 0 1 9.4 0"
          fill="none"
          stroke="currentColor"
          strokeWidth="2.2"
        />
        <path d="M34 12.6l-2.7-2.8a3.9 3.9 0 0 1 5.4 0z" />
        <rect
          x="49.5"
          y="0.5"
          width="23"
          height="12"
          rx="3.6"
          fill="none"
          stroke="currentColor"
          opacity="0.45"
        />
        <rect x="51.2" y="2.2" width="19.6" height="8.6" rx="2.2" />
        <path d="M74 4.5a2.1 2.1 0 0 1 0 4z" opacity="0.45" />
      </svg>
    </button>
  );
}
