.dev-panel {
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
.dev-panel > * {
  height: min(844px, 100vh - 48px);
}
.dev-panel .phone-frame {
  flex: none;
  padding: 10px;
  border-radius: 36px;
  background: #0f172a;
  box-shadow: 0 24px 60px rgb(15 23 42 / 25%);
}
.dev-panel iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
  border-radius: 26px;
  background: #132559;
}
.dev-panel aside {
  width: 340px;
  overflow-y: auto;
}
.dev-panel section {
  margin-bottom: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
.dev-panel h2 {
  margin: 0 0 8px;
  font: 14px DMSans-Bold;
}
.dev-panel p,
.dev-panel small {
  margin: 6px 0 0;
  color: #475569;
}
.dev-panel ul {
  max-height: 180px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.dev-panel li {
  padding: 3px 0;
}
.dev-panel button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #eff6ff;
  color: #1e3a8a;
  font: 13px DMSans-SemiBold;
  cursor: pointer;
}
.dev-panel button:disabled {
  opacity: 0.4;
  cursor: default;
}
.dev-panel .buttons,
.dev-panel .row {
  display: flex;
  align-items: center;
  gap: 6px;
}
.dev-panel .buttons {
  flex-wrap: wrap;
}
.dev-panel .row span {
  flex: 1;
}
.dev-panel .email {
  white-space: pre-wrap;
}
