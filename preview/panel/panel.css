:root {
  color-scheme: light dark;
  --desk: light-dark(#eef0f4, #111113);
  --page: light-dark(#f9fafb, #0a0a0b);
  --card: light-dark(#fff, #1c1c1e);
  --well: light-dark(#f3f4f6, #29292d);
  --border: light-dark(#e5e7eb, #3f3f46);
  --outline: light-dark(#868d9a, #7c7c87);
  --text: light-dark(#111827, #f3f4f6);
  --quiet: light-dark(#5b6270, #9ca3af);
  --primary: light-dark(#0f172a, #e2e8f0);
  font:
    14px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  color: var(--text);
  background: var(--desk);
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 20px;
}
.phone {
  display: flex;
  flex-direction: column;
  width: min(410px, 100%);
  height: clamp(600px, 100vh - 40px, 864px);
  padding-bottom: 16px;
  overflow: hidden;
  border: 10px solid light-dark(#1e293b, #3f3f46);
  border-radius: 52px;
  background: var(--page);
  box-shadow: 0 24px 60px #0003;
}
@media (min-width: 960px) {
  .phone {
    position: sticky;
    top: 20px;
  }
}
.island {
  flex: none;
  width: 104px;
  height: 24px;
  margin: 10px auto 4px;
  border-radius: 12px;
  background: light-dark(#1e293b, #27272a);
}
iframe {
  flex: 1;
  min-height: 0;
  width: 100%;
  border: 0;
}
#panel {
  display: grid;
  flex: 1 1 440px;
  gap: 12px;
  max-width: 620px;
  min-width: 0;
}
h1 {
  margin: 4px 0;
  font-size: 26px;
}
h2 {
  margin: 0 0 2px;
  font-size: 15px;
}
header p {
  margin: 0;
  color: var(--quiet);
}
code {
  padding: 1px 6px;
  border-radius: 6px;
  color: var(--text);
  background: var(--well);
  white-space: nowrap;
  user-select: all;
}
nav,
.keys {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
button,
select {
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  font: inherit;
  color: inherit;
  background: var(--card);
  cursor: pointer;
}
select {
  min-height: 28px;
  padding: 0 6px;
}
nav button {
  border-radius: 999px;
}
button:hover {
  border-color: var(--outline);
}
.start button,
button[aria-pressed='true'] {
  border-color: var(--primary);
  color: var(--card);
  background: var(--primary);
}
.card {
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.start {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
  color: var(--quiet);
}
.start button {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
  font-weight: 600;
}
.start button:disabled {
  cursor: progress;
}
small {
  color: var(--quiet);
}
.stage {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 20px;
}
.beside {
  display: grid;
  flex: 1 1 260px;
  gap: 6px;
}
.speech {
  display: flex;
  align-items: center;
  /* Room for the longest line, so that the keys below stay where they are. */
  min-height: 108px;
  margin: 0 0 4px;
  padding: 10px 14px;
  border-radius: 14px 14px 14px 4px;
  font-size: 15px;
  background: var(--well);
}
dl {
  display: flex;
  flex: 1 1 100%;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 16px;
  margin: 0;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
dt {
  font-size: 12px;
  color: var(--quiet);
}
dd {
  margin: 0;
  font-weight: 600;
}
.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  gap: 12px;
}
.networks {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  column-gap: 44px;
}
.networks h2 {
  grid-column: 1 / -1;
}
ol {
  margin: 4px 0 0;
  padding-left: 20px;
}
.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
  cursor: pointer;
}
.battery {
  width: 92px;
  white-space: nowrap;
}
[type='range'] {
  flex: 1;
  accent-color: var(--primary);
}
[role='switch'] {
  flex: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, var(--card) 7.5px, transparent 8.5px) left / 22px no-repeat
    var(--outline);
}
[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}
.off {
  opacity: 0.4;
}
