:root {
  color-scheme: light dark;
  --background: #f4f9fd;
  --surface: #ffffff;
  --text: #003366;
  --link: #006699;
  --border: #64849d;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #06172b;
    --surface: #0e2743;
    --text: #eaf4fc;
    --link: #5cc8f5;
    --border: #7396b3;
    --danger: #ffa399;
  }
}

body {
  max-width: 560px;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font:
    17px/24px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  margin-bottom: 16px;
  font-size: 20px;
  font-weight: 700;
}

main {
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}

h1 {
  margin-top: 0;
  font-size: 26px;
  line-height: 32px;
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

a {
  color: var(--link);
}

label,
button {
  font-weight: 600;
}

input,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  margin-top: 8px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: none;
  color: inherit;
  font-size: inherit;
}

button {
  margin-top: 16px;
  border: none;
  background: #ffbb00;
  color: #003366;
  cursor: pointer;
}

button.danger {
  border: 2px solid;
  background: none;
  color: var(--danger);
}

.errorlist {
  margin: 4px 0 0;
  padding: 0;
  color: var(--danger);
  list-style: none;
}
