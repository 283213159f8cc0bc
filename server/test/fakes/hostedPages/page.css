@font-face {
  font-family: 'DM Sans';
  src: url('DMSans-Regular.ttf');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  src: url('DMSans-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --canvas: light-dark(#f8fafc, #040814);
  --card: light-dark(#ffffff, #0d1730);
  --tint: light-dark(#eff6ff, #132040);
  --text: light-dark(#0f172a, #f8fafc);
  --secondary: light-dark(#475569, #cbd5e1);
  --action: light-dark(#1e3a8a, #f5c451);
  --on-action: light-dark(#ffffff, #040814);
  --link: light-dark(#1e3a8a, #93c5fd);
  --border: light-dark(#0f172a24, #94a3b83d);
  --danger: light-dark(#dc2626, #fca5a5);
}

* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
}

body {
  max-width: 460px;
  margin: auto;
  padding: 16px;
  background: var(--canvas);
  color: var(--text);
  font:
    16px/1.4 'DM Sans',
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 20px;
}
.logo {
  color: var(--link);
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.5px;
}
.badge {
  padding: 4px 10px;
  border-radius: 8px;
  background: #f5c451;
  color: #040814;
  font-size: 12px;
  font-weight: 700;
}

form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
form > * {
  grid-column: span 2;
  min-width: 0;
}
form > .half {
  grid-column: span 1;
}

h1 {
  margin-bottom: -8px;
  font-size: 24px;
  font-weight: 700;
  letter-spacing: -0.4px;
}
p {
  color: var(--secondary);
  font-size: 14px;
}
h2,
label {
  color: var(--secondary);
  font-size: 13px;
  font-weight: 700;
}
h2 {
  margin-bottom: -6px;
}

input {
  width: 100%;
  height: 50px;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
}
input[aria-invalid] {
  border-color: var(--danger);
}
#error {
  color: var(--danger);
  font-size: 13px;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}

.summary {
  margin: 8px 0;
  padding: 20px;
  border-radius: 24px;
  background: linear-gradient(135deg, #172e6e, #254ab0);
  color: #ffffff;
}
.summary strong {
  display: block;
  font-size: 34px;
  font-weight: 700;
}

.card {
  overflow: hidden;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
.card > * {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 46px;
  padding: 8px 16px;
  border: 0;
  background: none;
  color: inherit;
  font-size: 14px;
  text-align: left;
}
.card > * + * {
  border-top: 1px solid var(--border);
}
.card button {
  justify-content: space-between;
  color: var(--link);
  font-weight: 700;
}
.card button span {
  color: var(--secondary);
  font-size: 13px;
  font-weight: 400;
}
.card li {
  min-height: 60px;
  counter-increment: step;
}
.card li::before {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--link);
  font-weight: 700;
  content: counter(step);
}

button {
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.actions {
  display: grid;
  gap: 8px;
  margin-top: 4px;
}
.actions button {
  min-height: 52px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--link);
  font-weight: 700;
}
.actions button:first-child {
  border: 0;
  background: var(--action);
  color: var(--on-action);
}
