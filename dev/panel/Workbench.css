.workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100%;
  background: #e2e8f0;
  color: #0f172a;
  font:
    13px/18px DMSans-Regular,
    sans-serif;
}
.workbench > * {
  height: min(844px, 100vh - 48px);
}
.workbench .bezel {
  flex: none;
  padding: 10px;
  border-radius: 36px;
  background: #0f172a;
  box-shadow: 0 24px 60px rgb(15 23 42 / 25%);
}
.workbench iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
  border-radius: 26px;
  background: #132559;
}
.workbench aside {
  width: 340px;
  overflow-y: auto;
}
.workbench section {
  margin-bottom: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
.workbench h2 {
  margin: 0 0 8px;
  font: 14px DMSans-Bold;
}
.workbench p,
.workbench small {
  margin: 6px 0 0;
  color: #475569;
}
.workbench ul {
  max-height: 180px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.workbench li {
  padding: 3px 0;
}
.workbench button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #eff6ff;
  color: #1e3a8a;
  font: 13px DMSans-SemiBold;
  cursor: pointer;
}
.workbench button:disabled {
  opacity: 0.4;
  cursor: default;
}
.workbench .buttons,
.workbench .row {
  display: flex;
  align-items: center;
  gap: 6px;
}
.workbench .buttons {
  flex-wrap: wrap;
}
.workbench .row span {
  flex: 1;
}
.workbench .email {
  white-space: pre-wrap;
}
