@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  src: url('fonts/PlusJakartaSans-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('fonts/PlusJakartaSans-Bold.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #edf2f6;
  --surface: #ffffff;
  --border: #74868f;
  --text: #10232b;
  --text-muted: #4e636d;
  --primary: #076b6e;
  --on-primary: #ffffff;
  --hero: #08494f;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e171b;
    --surface: #19262c;
    --border: #6f858f;
    --text: #eaf2f4;
    --text-muted: #9db2ba;
    --primary: #54d1c8;
    --on-primary: #04282a;
    --hero: #0c4a50;
    --danger: #ff9c92;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.5 'Plus Jakarta Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 36px 16px 84px;
  border-radius: 0 0 22px 22px;
  background: var(--hero);
  color: #ffffff;
  font-size: 1.375rem;
  font-weight: 700;
}
header img {
  border-radius: 12px;
}
main {
  width: min(100% - 32px, 520px);
  margin: -52px auto 0;
  padding: 24px;
  border-radius: 22px;
  background: var(--surface);
}
h1 {
  margin: 0 0 12px;
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  margin: 24px 0 4px;
  font-size: 1.125rem;
}
p {
  margin: 0 0 12px;
  color: var(--text-muted);
}
label {
  display: block;
  margin: 16px 0 6px;
  font-size: 0.875rem;
  font-weight: 700;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1.5px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.error {
  margin: 6px 0 0;
  color: var(--danger);
  font-size: 0.875rem;
}
.button {
  display: block;
  width: 100%;
  margin-top: 20px;
  padding: 14px 24px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.destructive {
  background: var(--danger);
  color: var(--surface);
}
footer {
  padding: 12px 16px 32px;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 14px 12px;
  color: var(--primary);
  font-size: 0.875rem;
}
