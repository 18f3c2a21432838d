.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  padding: 0 8% 0 11%;
  font-size: 16px;
  font-weight: 600;

  &::before {
    content: '9:41';
    margin-right: auto;
  }
  svg {
    height: 0.8em;
    fill: currentColor;
  }

  @media (height < 750px) {
    padding: 0 8px;
    font-size: 12px;
  }
}

.audio-indicator {
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: #0a84ff;

  &[aria-label='Recording'] {
    background: #ff9f0a;
  }
}

.haptic-indicator {
  opacity: 0;
  animation: haptic-pulse 400ms;
}

@keyframes haptic-pulse {
  from {
    opacity: 1;
  }
}

.home-indicator {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  place-items: center;
  width: 36%;
  height: 21px;
  margin: auto;

  &::before {
    content: '';
    width: 100%;
    height: 5px;
    border-radius: 3px;
    background: #fff;
  }

  @media (height < 750px) {
    height: 7px;
    &::before {
      height: 3px;
      opacity: 0.5;
    }
  }
}
