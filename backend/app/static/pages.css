@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url(plus-jakarta-sans-medium.woff2);
  font-weight: 500;
  font-display: swap;
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url(plus-jakarta-sans-bold.woff2);
  font-weight: 700;
  font-display: swap;
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url(plus-jakarta-sans-heading.woff2);
  font-weight: 800;
  font-style: italic;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --surface: #ffffff;
  --text: #121212;
  --text-secondary: #57606f;
  --link: #007a5c;
  --error: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #1e1e1e;
    --text: #ffffff;
    --text-secondary: #a7afb8;
    --link: #5fe8c2;
    --error: #ffb4ab;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 500 1rem/1.6 'Plus Jakarta Sans', system-ui, sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
.brand,
.button {
  font-weight: 800;
  font-style: italic;
  letter-spacing: -0.02em;
}
a {
  color: var(--link);
  font-weight: 700;
}
li + li {
  margin-top: 8px;
}
ul {
  padding-left: 20px;
}
.column {
  max-width: 44rem;
  margin: auto;
  padding: 20px;
}

header {
  border-radius: 0 0 32px 32px;
  background: linear-gradient(150deg, #00805f, #073b2f);
  color: #ffffff;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
}
.brand img {
  border-radius: 10px;
}
h1 {
  margin: 32px 0 8px;
  font-size: 2.25rem;
  line-height: 1.15;
}

section {
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}
section > :first-child {
  margin-top: 0;
}
section > :last-child {
  margin-bottom: 0;
}
h2 {
  font-size: 1.2rem;
  line-height: 1.3;
}

label {
  font-weight: 700;
}
input {
  width: 100%;
  margin: 8px 0 16px;
  padding: 14px 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
.error {
  margin: -8px 0 16px;
  color: var(--error);
}
.button {
  display: block;
  width: 100%;
  padding: 14px 24px;
  border: 0;
  border-radius: 99px;
  background: #00c896;
  color: #05261e;
  font-family: inherit;
  font-size: 1.05rem;
  line-height: 1.5;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.destructive {
  background: var(--error);
  color: var(--surface);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  font-size: 0.85rem;
}
nav a {
  padding: 12px 10px;
  color: var(--text-secondary);
  text-decoration: none;
}
