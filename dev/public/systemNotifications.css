.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: 8px;
  padding: 12vh 8px 40px;
  overflow-y: auto;
  background: linear-gradient(160deg, #16305c, #3c2a70 55%, #7a3560);
  pointer-events: auto;

  &::before {
    content: '9:41';
    font-size: 84px;
    font-weight: 600;
    text-align: center;
  }
}

.unlock-button {
  justify-self: center;
  margin-top: 16px;
  padding: 12px 24px;
  border-radius: 22px;
  background: rgb(255 255 255 / 18%);
  font-weight: 600;
}

.notification-banner {
  position: absolute;
  inset-inline: 8px;
  animation: banner-enter 250ms ease-out;
}

@keyframes banner-enter {
  from {
    transform: translateY(-150%);
  }
}

.notification-card {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 13px;
  border-radius: 22px;
  background: #323236;
  text-align: left;

  img {
    width: 38px;
    height: 38px;
    border-radius: 9px;
  }
  div {
    min-width: 0;
  }
  p {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
