/* Fonts and color tokens. The values match the app's theme/ directory. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin.woff2") format("woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-cyrillic.woff2") format("woff2");
  unicode-range: U+0400-045F, U+2116;
}

:root {
  color-scheme: light dark;
  --page: #f2f5f9;
  --surface: #ffffff;
  --surface-muted: #e9eef5;
  --border: #dae1eb;
  --control-border: #78869c;
  --text: #0d1b33;
  --text-secondary: #55647c;
  --on-accent: #ffffff;
  --shadow: 0 1px 4px rgb(13 27 51 / 5%);
  --brand-accent: #1560e0;
  --brand-background: #e8f1ff;
  --brand-border: #c7dcfd;
  --brand-text: #1152c2;
  --success-background: #e5f7ee;
  --success-border: #b7e6ce;
  --success-text: #08683f;
  --warning-background: #fff4df;
  --warning-border: #f5daa4;
  --warning-text: #834a00;
  --danger-accent: #cf2b39;
  --danger-background: #ffeded;
  --danger-border: #f9c9cb;
  --danger-text: #ac1f2c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #081426;
    --surface: #102039;
    --surface-muted: #182b49;
    --border: #233859;
    --control-border: #677ca0;
    --text: #edf2fa;
    --text-secondary: #9daeca;
    --on-accent: #081426;
    --shadow: 0 1px 4px rgb(0 0 0 / 30%);
    --brand-accent: #6aa5ff;
    --brand-background: #122c55;
    --brand-border: #1f4682;
    --brand-text: #8dbbff;
    --success-background: #0c2e2c;
    --success-border: #17523f;
    --success-text: #72e0ae;
    --warning-background: #2f2a1f;
    --warning-border: #5c4820;
    --warning-text: #ffce73;
    --danger-accent: #ff7c83;
    --danger-background: #331b2c;
    --danger-border: #652b3b;
    --danger-text: #ffa1a5;
  }
}

/* A tone class recolors a button, badge, banner or icon tile. The default tone is the brand's. */

:root {
  --tone-accent: var(--brand-accent);
  --tone-background: var(--brand-background);
  --tone-border: var(--brand-border);
  --tone-text: var(--brand-text);
}

.tone-success {
  --tone-background: var(--success-background);
  --tone-border: var(--success-border);
  --tone-text: var(--success-text);
}

.tone-warning {
  --tone-background: var(--warning-background);
  --tone-border: var(--warning-border);
  --tone-text: var(--warning-text);
}

.tone-danger {
  --tone-accent: var(--danger-accent);
  --tone-background: var(--danger-background);
  --tone-border: var(--danger-border);
  --tone-text: var(--danger-text);
}

.tone-neutral {
  --tone-background: var(--surface-muted);
  --tone-border: var(--border);
  --tone-text: var(--text-secondary);
}
