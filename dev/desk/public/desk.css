@font-face {
  font-family: Figtree;
  src: url("/fonts/400Regular/Figtree_400Regular.ttf");
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url("/fonts/600SemiBold/Figtree_600SemiBold.ttf");
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url("/fonts/600SemiBold/Fraunces_600SemiBold.ttf");
}

:root {
  --accent: #0b747c;
  --tint: #e8f6f7;
  --page: #fefefe;
  --line: #d5dfdf;
  --text: #1d2526;
  --muted: #5c6867;
  --nudge: #f5a623;
  --nudge-tint: #fdf1dc;
}

body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 20px;
  background: var(--tint);
  color: var(--text);
  font:
    16px/1.4 Figtree,
    sans-serif;
}
header,
li,
.choices {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header {
  gap: 16px;
  margin-bottom: 16px;
}
h1 {
  flex: 1;
  margin: 0;
  color: var(--accent);
  font:
    600 34px Fraunces,
    serif;
}
h2,
h3 {
  margin: 0 0 8px;
  color: var(--accent);
  font-size: 20px;
}
h3 {
  margin-top: 20px;
  font-size: 16px;
  text-transform: capitalize;
}
section {
  padding: 20px;
  border-radius: 24px;
  background: var(--page);
}
ul {
  margin: 0;
  padding: 0;
}
li {
  padding: 8px 0;
}

button,
.button {
  padding: 12px 14px;
  border: 1px solid var(--line);
  border-radius: 999px;
  background: none;
  color: var(--accent);
  font:
    600 14px/18px Figtree,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
button:hover {
  border-color: var(--accent);
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
.primary,
[aria-pressed="true"] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--page);
}
.nudge {
  border-color: var(--nudge);
  background: var(--nudge);
  color: var(--text);
}

#activity {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 16px;
  margin-bottom: 16px;
}
#status:not(:empty) {
  position: fixed;
  bottom: 12px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border-radius: 20px;
  background: var(--text);
  color: var(--page);
}
.log {
  max-height: 220px;
  overflow-y: auto;
}
.log li + li {
  border-top: 1px solid var(--line);
}
.samples {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
  column-gap: 40px;
}
.summary {
  flex: 1 1 120px;
  overflow-wrap: anywhere;
}
.avatar {
  width: 52px;
  height: 52px;
  margin-right: 4px;
  border-radius: 50%;
  object-fit: cover;
  object-position: bottom;
}
.code {
  padding: 4px 12px;
  border-radius: 12px;
  background: var(--nudge-tint);
  font-size: 24px;
  font-weight: 600;
  letter-spacing: 2px;
}
.muted {
  color: var(--muted);
  font-size: 14px;
}
.selectable {
  user-select: all;
}
