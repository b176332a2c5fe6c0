:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #0f1512);
  --surface: light-dark(#f6f5f1, #1a221e);
  --border: light-dark(#e6e4de, #2b3530);
  --input-border: light-dark(#858e89, #6b7771);
  --text: light-dark(#14201b, #eef2ef);
  --text-secondary: light-dark(#5b6660, #a3afa8);
  --primary: light-dark(#0b6b4b, #4cc79a);
  --on-primary: light-dark(#ffffff, #05261a);
  --primary-container: light-dark(#e4f2eb, #143528);
  --warning: light-dark(#8a5300, #f2bf63);
  --warning-container: light-dark(#fff3dc, #3a2b0e);
  --error: light-dark(#b3261e, #ff9b92);
  --error-container: light-dark(#fcebe9, #421b18);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1160px;
  margin: auto;
  padding: 32px 20px;
  background: var(--surface);
  color: var(--text);
  font:
    16px/22px Figtree,
    system-ui,
    sans-serif;
  accent-color: var(--primary);
}

h1 {
  color: var(--primary);
  font-size: 24px;
  line-height: 30px;
}

h1 span {
  color: var(--text);
  font-weight: 400;
}

h2 {
  font-size: 18px;
  line-height: 24px;
}

main {
  display: grid;
  align-items: start;
  column-gap: 20px;
}

@media (width >= 860px) {
  main {
    grid-template-columns: 2fr 3fr;
  }
}

section {
  margin-top: 20px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--background);
}

.caption,
form label {
  color: var(--text-secondary);
  font-size: 14px;
}

.error {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--error-container);
  color: var(--error);
}

ul {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 0;
  list-style: none;
}

li,
ul:empty::before {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

ul:empty::before {
  content: attr(data-empty-text);
  color: var(--text-secondary);
}

#messages li:first-child {
  background: var(--primary-container);
}

#queued-faults li {
  background: var(--warning-container);
  color: var(--warning);
}

#outcomes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  gap: 8px;
  margin-top: 12px;
  line-height: 18px;
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  margin-top: 12px;
}

form label {
  display: grid;
  flex-grow: 1;
}

button,
select,
form input,
#outcomes label {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  font-size: 14px;
  cursor: pointer;
}

form input {
  cursor: text;
}

button {
  padding: 0 20px;
  font-weight: 600;
}

button:active {
  opacity: 0.7;
}

button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

#outcomes label {
  display: flex;
  align-items: center;
  gap: 8px;
  border-color: var(--border);
}

#outcomes label:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}

a {
  color: var(--primary);
  overflow-wrap: anywhere;
}
