.system-sheet-backdrop {
  position: absolute;
  inset: 0;
  z-index: 10000;
  display: flex;
  align-items: flex-end;
  padding-top: 56px;
  background: rgb(4 8 20 / 45%);
}

.system-sheet {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding-bottom: 40px;
  overflow: hidden;
  border-radius: 20px 20px 0 0;
  background: #fff;
  color: #0f172a;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

.system-sheet:has(iframe) {
  align-self: stretch;
  padding-bottom: 0;
}

.system-sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 0 4px 16px;
  border-bottom: 1px solid #e2e8f0;
}

.system-sheet h2 {
  margin: 0;
  font-size: 16px;
}

.system-sheet button {
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  outline-offset: -6px;
  background: none;
  color: #1e3a8a;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.system-sheet p,
.system-sheet a {
  margin: 16px 16px 0;
  overflow-wrap: anywhere;
}

.system-sheet a {
  color: #1e3a8a;
  font-weight: 600;
}

.system-sheet iframe {
  flex: 1;
  border: 0;
}
