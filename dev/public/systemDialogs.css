.system-dialog {
  padding: 0;
  border: 0;
  outline: none;
  color: inherit;
  pointer-events: auto;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
  h2 {
    font-size: 17px;
    font-weight: 600;
  }
}

.system-alert {
  width: 270px;
  border-radius: 14px;
  background: #2c2c2e;
  text-align: center;

  h2 {
    padding: 20px 16px;
  }
  footer {
    display: flex;
    border-top: 1px solid #48484a;
  }
  button {
    flex: 1;
    height: 44px;
    color: #409cff;
    font-size: 17px;
  }
  button + button {
    border-left: 1px solid #48484a;
    font-weight: 600;
  }
}

.system-sheet {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  padding: 8px 16px 40px;
  border-radius: 14px 14px 0 0;
  background: #1c1c1e;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  header button {
    height: 44px;
    color: #409cff;
    font-size: 17px;
  }
}

.system-row {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
  border-radius: 12px;
  background: #2c2c2e;
  overflow-wrap: anywhere;

  select {
    border: 0;
    background: #2c2c2e;
    color: #409cff;
    font: inherit;
    text-align: right;
  }
  input[type='file'] {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
  }
}

.shared-image {
  max-width: 100%;
  max-height: 40vh;
  margin: auto;
  border-radius: 12px;
}

.share-targets {
  display: flex;
  justify-content: space-around;
  font-size: 12px;

  span {
    display: grid;
    place-items: center;
    width: 56px;
    height: 56px;
    margin: 0 auto 6px;
    border-radius: 13px;
    font-size: 26px;
    font-weight: 700;
  }
}
