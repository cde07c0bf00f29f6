@import '@fontsource-variable/plus-jakarta-sans';

:root {
  color-scheme: light dark;

  --primary: #0c74a8;
  --danger: #dc2626;
  --danger-banner: #c81e1e;
  --on-fill: #fff;
  --focus: #1b9bd7;
  --route-line: #1b9bd7;
  --accent: #f4c24b;

  --background: light-dark(#f8fafc, #0b1220);
  --surface: light-dark(#fff, #151f31);
  --border: light-dark(#e2e8f0, #27344b);
  --control-border: light-dark(#cbd5e1, #3a4a66);
  --map-land: light-dark(#f1f3f5, #0b1220);
  --text-primary: light-dark(#0f172a, #f1f5f9);
  --text-secondary: light-dark(#475569, #b6c2d4);
  --text-muted: light-dark(#64748b, #94a3b8);
  --primary-text: light-dark(#0c74a8, #5cc2f2);
  --primary-tint: light-dark(#e6f4fb, #12304a);
  --warning-text: light-dark(#92400e, #fcd34d);
  --shadow:
    0 0 0 1px light-dark(rgb(15 23 42 / 6%), #3a4a66),
    0 4px 24px light-dark(rgb(15 23 42 / 14%), rgb(0 0 0 / 45%));

  --font-family: 'Plus Jakarta Sans Variable', system-ui, sans-serif;
  --font-display: 800 1.75rem/1.22 var(--font-family);
  --font-title: 800 1.375rem/1.28 var(--font-family);
  --font-headline: 700 1rem/1.375 var(--font-family);
  --font-body: 500 0.9375rem/1.4 var(--font-family);
  --font-caption: 500 0.8125rem/1.385 var(--font-family);

  --gutter: 20px;
  --card-radius: 16px;
  --sheet-radius: 24px;
}

.tone-primary {
  --tone-text: var(--primary-text);
  --tone-tint: var(--primary-tint);
}

.tone-success {
  --tone-text: light-dark(#1f7a38, #6edc93);
  --tone-tint: light-dark(#e7f4eb, #14342a);
}

.tone-warning {
  --tone-text: var(--warning-text);
  --tone-tint: light-dark(#fff6db, #382c12);
}

.tone-danger {
  --tone-text: light-dark(#b91c1c, #fca5a5);
  --tone-tint: light-dark(#feecec, #3d1a22);
}

.tone-neutral {
  --tone-text: var(--text-secondary);
  --tone-tint: var(--border);
}
