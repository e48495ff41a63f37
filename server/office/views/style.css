:root {
  --indigo: #210f47;
  --lavender: #e6e0e9;
  --mist: #f5f5f5;
  --line: #e5e7eb;
  --grey: #646464;
  color: #333;
  font:
    15px/1.45 Poppins,
    system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
h1,
h2,
h3,
a,
.brand {
  color: var(--indigo);
}
h1 {
  font-size: 26px;
}
h2 {
  font-size: 18px;
}
small,
dt,
th,
.empty {
  color: var(--grey);
}
header {
  background: var(--lavender);
}
.bar,
nav,
main {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  max-width: 1200px;
  margin: auto;
  padding: 12px 16px;
}
.bar,
.bar form {
  align-items: center;
}
.brand {
  flex: 1;
  font-size: 18px;
  white-space: nowrap;
}
nav {
  flex-wrap: nowrap;
  gap: 2px;
  padding-top: 0;
  overflow-x: auto;
  white-space: nowrap;
}
main,
.card,
.stack {
  display: flex;
  flex-flow: column;
  align-items: stretch;
  gap: 16px;
}
main {
  padding-block: 28px;
}
.narrow {
  max-width: 420px;
}
form,
footer,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
form > button {
  align-self: end;
}
.stack > button {
  align-self: stretch;
}
footer {
  align-items: end;
  justify-content: space-between;
}
label {
  display: grid;
  gap: 4px;
  color: var(--indigo);
  font-size: 13px;
  font-weight: 500;
}
input,
select {
  min-width: min(260px, 70vw);
  min-height: 44px;
  padding: 0 12px;
  border: 1.5px solid #9ca3af;
  border-radius: 8px;
  background: white;
  font: inherit;
  font-size: 16px;
}
button,
.button,
nav a {
  display: inline-block;
  padding: 11px 20px;
  border: 0;
  border-radius: 24px;
  background: var(--indigo);
  color: white;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
nav a {
  padding-inline: 14px;
  font-size: 14px;
}
.quiet,
nav a[aria-current='false'] {
  background: var(--lavender);
  color: var(--indigo);
}
header .quiet {
  background: white;
}
.danger,
.problem {
  background: #fcecec;
  color: #bf2828;
}
:is(button, a):hover {
  filter: brightness(0.94);
}
.problem,
.empty,
blockquote {
  padding: 14px 16px;
  border-radius: 12px;
}
.empty,
blockquote {
  background: var(--mist);
}
blockquote {
  white-space: pre-wrap;
}
.card {
  padding: 18px;
  border: 1px solid var(--line);
  border-radius: 16px;
  text-decoration: none;
  overflow-wrap: anywhere;
}
.busy {
  border-color: var(--indigo);
  background: var(--lavender);
}
.tiles,
.halves,
dl {
  display: grid;
  align-items: start;
  align-content: start;
  gap: 16px;
}
.tiles {
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
}
.wide {
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  align-items: stretch;
}
.tiles .card {
  gap: 8px;
}
samp {
  font-size: 14px;
  user-select: all;
}
summary {
  cursor: pointer;
}
.tiles strong {
  font-size: 36px;
  line-height: 1;
}
.halves {
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
}
dl {
  grid-template-columns: fit-content(42%) 1fr;
  gap: 6px 24px;
}
dd {
  font-weight: 600;
}
img {
  max-width: 100%;
  border-radius: 12px;
}
.scroller {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 13px;
}
th,
td {
  padding: 10px 12px 10px 0;
  border-bottom: 1px solid var(--line);
  text-align: left;
}
/* Wide enough for a date on one line. */
td:first-child {
  min-width: 92px;
}
