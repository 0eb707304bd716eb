:root {
  color-scheme: light dark;
  --primary: #c41e3a;
  --primary-text: #c41e3a;
  --primary-container: #fbe9ec;
  --on-primary: #fff;
  --background: #f8f9fa;
  --surface: #fff;
  --surface-variant: #ededef;
  --text-primary: #1a1a1a;
  --text-secondary: #666;
  --border: #e6e6e8;
  --star: #ffb300;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #a11228;
    --primary-text: #ff8a9b;
    --primary-container: #43222a;
    --background: #1a1a1a;
    --surface: #2a2a2a;
    --surface-variant: #3a3a3a;
    --text-primary: #fff;
    --text-secondary: #b0b0b0;
    --border: #404040;
  }
}

* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: var(--background); scroll-padding-top: 60px; -webkit-text-size-adjust: 100%; }
body {
  display: flex; flex-direction: column; max-width: 640px; min-height: 100vh; margin: auto;
  color: var(--text-primary); overflow-wrap: break-word;
  font: 0.875rem/1.43 system-ui, -apple-system, "Segoe UI", Roboto, "Noto Sans", sans-serif;
}
main { position: relative; flex: 1; margin-top: -24px; padding: 20px 16px 8px; border-radius: 24px; background: var(--surface); }
h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.01em; }
h2 { padding-top: 20px; font-size: 1.125rem; line-height: 1.33; }
h3 { font-size: 1rem; font-weight: 600; line-height: 1.375; }
a { color: inherit; text-decoration: none; }
a:active, summary:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }
.secondary { color: var(--text-secondary); }
.description { white-space: pre-line; }
.icon { flex: none; width: 20px; height: 20px; fill: currentColor; }
.badge { padding: 3px 10px; border-radius: 12px; background: var(--surface-variant); color: var(--text-secondary); font-size: 0.75rem; font-weight: 600; }

.cover {
  position: relative; height: 200px;
  background: var(--primary) url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='48' height='48' fill='none' stroke='%23fff' stroke-opacity='.14'%3E%3Cpath d='M24 0l7 7h10v10l7 7-7 7v10H31l-7 7-7-7H7V31l-7-7 7-7V7h10zM24 18l6 6-6 6-6-6z'/%3E%3C/svg%3E");
}
.cover img { width: 100%; height: 100%; object-fit: cover; }
.cover .mark { display: block; width: 96px; margin: 64px auto 0; color: var(--on-primary); }
.languages { position: absolute; top: 12px; right: 12px; display: flex; border-radius: 22px; background: var(--surface); box-shadow: 0 2px 8px #0003; }
.languages a { min-width: 48px; padding: 0 8px; border: 4px solid transparent; border-radius: 22px; font-size: 0.75rem; font-weight: 600; line-height: 36px; text-align: center; }
.languages [aria-current] { background: var(--primary) padding-box; color: var(--on-primary); }

.facts { margin: 4px 0 8px; }
.rating { color: var(--text-primary); }
.rating .icon { width: 16px; height: 16px; color: var(--star); vertical-align: -2px; }
.address { display: flex; gap: 6px; margin-bottom: 12px; }
.address span { min-width: 0; }
.address .icon, summary .icon { color: var(--text-secondary); }

details { border-top: 1px solid var(--border); }
details[open] { padding-bottom: 12px; }
details[open] summary .icon { transform: rotate(180deg); }
summary { display: flex; align-items: center; gap: 8px; min-height: 44px; list-style: none; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary b { flex: 1; font-weight: 600; }
table { width: 100%; border-spacing: 0; }
th { padding: 5px 8px; border-radius: 8px 0 0 8px; font-weight: inherit; text-align: left; vertical-align: top; }
td { padding: 5px 8px; border-radius: 0 8px 8px 0; }
tr[aria-current] > * { background: var(--primary-container); color: var(--primary-text); font-weight: 700; }
.intervals { font-variant-numeric: tabular-nums; text-align: right; white-space: pre; }

.actions { display: flex; gap: 8px; margin-top: 4px; }
.actions a {
  display: flex; flex: 1; flex-direction: column; align-items: center; gap: 2px; min-width: 0; padding: 10px 4px;
  border-radius: 12px; background: var(--primary-container); color: var(--primary-text);
  font-size: 0.75rem; font-weight: 600; text-align: center;
}
.notices { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 8px; margin-top: 8px; }
.notices a { display: flex; align-items: center; gap: 4px; min-height: 44px; color: var(--primary-text); font-weight: 600; }
.notices .icon { width: 16px; height: 16px; fill: none; stroke: currentColor; stroke-width: 2; }

.sections {
  position: sticky; top: 0; z-index: 1; display: flex; gap: 8px; margin: 0 -16px; padding: 8px 16px;
  overflow-x: auto; border-bottom: 1px solid var(--border); background: var(--surface); scrollbar-width: thin;
}
.sections a {
  flex: none; max-width: 240px; padding: 0 16px; overflow: hidden; border: 1px solid var(--border); border-radius: 22px;
  font-weight: 500; line-height: 42px; text-overflow: ellipsis; white-space: nowrap;
}

li { display: flex; align-items: flex-start; gap: 12px; padding: 12px 0; }
li + li { border-top: 1px solid var(--border); }
li div { flex: 1; min-width: 0; }
li .description { margin-top: 2px; }
li img { display: block; width: 27vw; max-width: 112px; height: 88px; border-radius: 12px; background: var(--surface-variant); object-fit: cover; }
.amounts { display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 8px; margin-top: 6px; white-space: nowrap; }
.amounts b { color: var(--primary-text); font-size: 1rem; }
.unavailable h3, .unavailable .amounts b { color: var(--text-secondary); }
.unavailable img { filter: grayscale(1); opacity: 0.6; }

.empty, .not-found { padding: 40px 16px; font-size: 1rem; text-align: center; }
.not-found p { margin-top: 12px; }
footer { display: flex; align-items: center; justify-content: center; gap: 8px; padding: 24px 16px; color: var(--text-secondary); font-size: 0.75rem; }
footer .mark { flex: none; width: 40px; color: var(--primary-text); }
footer b { display: block; color: var(--text-primary); font-size: 1rem; }
