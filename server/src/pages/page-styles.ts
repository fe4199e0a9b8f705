import { Html } from './html';

/** The color values in `PAGE_STYLES` match src/theme/colors.ts. */
export const PAGE_STYLES = new Html(`
:root {
  color-scheme: light dark;
  --background: #f5f6fa; --surface: #fff; --border: #dfe2ec; --text: #12162b; --secondary: #555c75;
  --primary: #2f4bdb; --primary-tint: #e8ecfe; --on-primary: #fff;
  --danger: #b92622; --danger-tint: #fde7e5; --success: #09714f; --success-tint: #dff5ec;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1020; --surface: #181c31; --border: #2f3554; --text: #f1f3fb; --secondary: #a5acc8;
    --primary: #93a5ff; --primary-tint: #222a58; --on-primary: #0d1020;
    --danger: #ff958e; --danger-tint: #43201f; --success: #63e2b5; --success-tint: #11362e;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 44rem; margin: 0 auto; padding: 0 1rem; background: var(--background); color: var(--text);
  font: 1rem/1.55 'Plus Jakarta Sans', system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: .75rem; padding: 1.5rem 0; font-size: 1.25rem; font-weight: 800; }
h1 { margin: .5rem 0; font-size: 1.875rem; line-height: 1.2; font-weight: 800; letter-spacing: -.02em; }
h2 { margin: 0 0 .5rem; font-size: 1.125rem; }
p, ul, dl { margin: .5rem 0 0; }
ul { padding-left: 1.25rem; }
li + li { margin-top: .375rem; }
a { color: var(--primary); font-weight: 600; }
dt { margin-top: .75rem; font-weight: 700; }
dd { margin: 0; color: var(--secondary); }
section { margin: 1rem 0; padding: 1.25rem; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
footer { display: flex; flex-wrap: wrap; gap: 0 1.5rem; padding: .5rem 0 2rem; }
footer a { padding: .625rem 0; }
label { display: block; margin-top: 1rem; font-size: .9375rem; font-weight: 600; }
input, button { width: 100%; min-height: 3.25rem; padding: 0 1rem; border-radius: 14px; font: inherit; }
input { margin-top: .375rem; border: 1px solid var(--secondary); background: var(--surface); color: inherit; font-weight: 400; }
button { margin-top: 1.25rem; border: 0; background: var(--danger); color: var(--on-primary); font-weight: 700; cursor: pointer; }
button:active { opacity: .8; }
button.secondary { margin-top: .75rem; background: var(--primary-tint); color: var(--primary); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
.lead { margin-bottom: 1.5rem; color: var(--secondary); font-size: 1.0625rem; }
.summary { border: 0; background: var(--primary-tint); }
.success { border: 0; background: var(--success-tint); color: var(--success); }
.error { padding: .75rem 1rem; border-radius: 14px; background: var(--danger-tint); color: var(--danger); font-weight: 600; }
`);
