#dev-panel {
  position: fixed;
  z-index: 10;
  top: 0;
  left: 50%;
  max-width: 100vw;
  max-height: 70vh;
  overflow: auto;
  translate: -50%;
  padding: 0 8px;
  border-radius: 0 0 8px 8px;
  background: #1d2b36;
  color: #fff;
  font: 12px system-ui;
}

#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  box-sizing: border-box;
  width: min(360px, 100vw - 16px);
  margin: 8px 0;
}

#dev-panel input[type='number'] {
  width: 4em;
}

#dev-panel pre {
  width: 100%;
  min-height: 9em;
  margin: 0;
}
