@font-face {
  font-family: 'DM Sans';
  font-display: swap;
  src: url('fonts/DMSans_400Regular.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-display: swap;
  font-weight: 600;
  src: url('fonts/DMSans_600SemiBold.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-display: swap;
  font-weight: 700;
  src: url('fonts/DMSans_700Bold.ttf');
}

@font-face {
  font-family: 'Instrument Serif';
  font-display: swap;
  font-style: italic;
  src: url('fonts/InstrumentSerif_400Regular_Italic.ttf');
}

:root {
  color-scheme: light dark;
  --background: #e1e6ea;
  --glow: #fbddd6;
  --card: rgb(255 255 255 / 68%);
  --card-border: rgb(255 255 255 / 90%);
  --field-border: #7b828a;
  --text: #111316;
  --text-secondary: #4f565e;
  --accent-mark: #e26d31;
  --accent-text: #a03800;
  --on-primary: #fff;
  --danger-text: #a3201b;
  --danger-fill: #fbdfdc;
  --info-text: #1f3f94;
  --info-fill: #cbdaf8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141719;
    --glow: #22252b;
    --card: #212428;
    --card-border: rgb(255 255 255 / 7%);
    --field-border: #70757c;
    --text: #ecf0f2;
    --text-secondary: #a4a8ad;
    --accent-mark: #f08445;
    --accent-text: #ffa572;
    --on-primary: #111316;
    --danger-text: #ffa59d;
    --danger-fill: #43201e;
    --info-text: #afc3fa;
    --info-fill: #212c4a;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: linear-gradient(var(--glow), var(--background)) top / 100% 300px no-repeat var(--background);
  color: var(--text);
  font:
    16px/23px 'DM Sans',
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 600px;
  margin: 0 auto;
  padding: 32px 16px 48px;
}

h1 {
  margin: 20px 0 8px;
  font-size: 30px;
  line-height: 36px;
  letter-spacing: -0.6px;
}

h1 em {
  font:
    italic 400 1.12em/1 'Instrument Serif',
    serif;
}

h2 {
  margin: 0 0 8px;
  font-size: 20px;
  line-height: 26px;
}

a {
  color: var(--accent-text);
  font-weight: 600;
}

.secondary {
  color: var(--text-secondary);
}

.card {
  margin: 16px 0;
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: var(--card);
}

.banner {
  margin: 16px 0;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--info-fill);
  color: var(--info-text);
}

.banner a {
  color: inherit;
}

.banner.danger {
  background: var(--danger-fill);
  color: var(--danger-text);
}

.field {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}

.field:first-child {
  margin-top: 0;
}

input:not([type='radio'], [type='checkbox']),
textarea,
select {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

input[type='radio'],
input[type='checkbox'] {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--text);
}

.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}

.field [aria-invalid='true'] {
  border-color: var(--danger-text);
}

.errorlist {
  margin: 0;
  padding: 0;
  color: var(--danger-text);
  font-size: 14px;
  list-style: none;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: var(--text);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.secondary {
  border-color: var(--card-border);
  background: var(--card);
  color: var(--text);
}

.button.danger {
  background: var(--danger-fill);
  color: var(--danger-text);
}
