/* The panel has a strip of its own above the app. `translate` confines sheets to the body too. */
html > body {
  --panel-height: 20px;
  height: calc(100% - var(--panel-height));
  margin: var(--panel-height) 0 0;
  translate: 0;
}

html > body:has(#dev-panel [open]) {
  --panel-height: min(260px, 40vh);
}

#dev-panel {
  position: absolute;
  inset: auto 0 100%;
  height: var(--panel-height);
  overflow: auto;
  padding: 0 8px;
  background: #1d2b36;
  color: #fff;
  font: 12px system-ui;
}

#dev-panel summary {
  position: sticky;
  top: 0;
  background: #1d2b36;
  line-height: 20px;
  cursor: pointer;
}

#dev-panel form {
  display: contents;
}

#dev-panel fieldset {
  display: inline-flex;
  vertical-align: top;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  box-sizing: border-box;
  width: min(480px, 100%);
  margin: 4px 0;
}

#dev-panel input[type='number'] {
  width: 4em;
}

#dev-panel pre {
  width: 100%;
  margin: 0;
}
