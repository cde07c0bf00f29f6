:root {
  color-scheme: light dark;
  --page: light-dark(#e8edf4, #060b14);
  --surface: light-dark(#fff, #151f31);
  --well: light-dark(#f1f5f9, #0b1220);
  --border: light-dark(#dbe2ec, #27344b);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-secondary: light-dark(#475569, #b6c2d4);
  --link: light-dark(#0c74a8, #5cc2f2);
  --primary: #0c74a8;
}

body {
  margin: 0;
  background: var(--page);
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}
.preview.is-wide {
  padding: 0 32px;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  overflow: clip;
}

/* The app's fields draw their own focus ring. */
.phone input {
  outline: none;
}

.is-wide .phone {
  border-radius: 44px;
  box-shadow:
    0 0 0 9px #1e293b,
    0 24px 60px rgb(15 23 42 / 30%);
}

.is-wide .phone::before,
.is-wide .phone::after {
  content: '';
  position: absolute;
  left: 50%;
  z-index: 1;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}
.is-wide .phone::before {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #020617;
}
.is-wide .phone::after {
  bottom: 7px;
  width: 134px;
  height: 5px;
  background: #64748b;
}

.panel {
  display: flex;
  flex: 0 1 820px;
  flex-wrap: wrap;
  align-content: start;
  gap: 16px;
  box-sizing: border-box;
  height: 100%;
  padding: 24px 0;
  overflow-y: auto;
  color: var(--text);
  font:
    13px/19px PlusJakartaSans-Medium,
    sans-serif;
}
.panel :is(h1, h2, p, fieldset) {
  margin: 0;
}
.panel :is(h1, h2, strong, legend, button) {
  font-family: PlusJakartaSans-Bold, sans-serif;
  font-weight: normal;
}
.panel h1 {
  font-size: 20px;
  line-height: 28px;
}
.panel h2 {
  font-size: 15px;
  line-height: 22px;
}
.panel :is(a, summary) {
  color: var(--link);
  cursor: pointer;
}
.panel button {
  padding: 7px 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--link);
  font-size: 12px;
  cursor: pointer;
}
.panel button:is(:active, :disabled) {
  opacity: 0.5;
}
.panel details > :not(summary) {
  margin-top: 8px;
}

.panel-column {
  display: grid;
  flex: 1 1 300px;
  align-content: start;
  gap: 16px;
  min-width: 0;
}
.panel-heading {
  display: flex;
  align-items: start;
  gap: 12px;
}
.panel-heading img {
  width: 44px;
}
.panel-heading strong {
  color: var(--text);
  white-space: nowrap;
  user-select: all;
}
.panel-card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.hint {
  color: var(--text-secondary);
}
.control-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-right: 6px;
  accent-color: var(--primary);
  cursor: pointer;
}

.segmented-control {
  min-width: 0;
  padding: 0;
  border: 0;
}
.segmented-control legend {
  margin-bottom: 4px;
  padding: 0;
  font-size: 12px;
}
.segmented-control div {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--well);
}
.segmented-control div button {
  flex: auto;
  padding-inline: 4px;
  border: 0;
  background: none;
  color: var(--text-secondary);
}
.segmented-control div button[aria-pressed='true'] {
  background: var(--primary);
  color: #fff;
}

.bubble {
  display: grid;
  gap: 6px;
  padding: 12px;
  border-radius: 12px;
  background: var(--well);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.bubble[data-kind='alert'] {
  background: light-dark(#feecec, #3d1a22);
}
