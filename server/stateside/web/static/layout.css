/* Element defaults, typography and page layout. Logical properties mirror for right-to-left. */

* {
  box-sizing: border-box;
  min-inline-size: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-block-size: 100dvh;
  background: var(--page);
  color: var(--text);
  font: 0.9375rem / 1.5 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
}

:lang(ko) {
  word-break: keep-all;
}

:focus-visible {
  outline: 2px solid var(--brand-accent);
  outline-offset: 2px;
}

a {
  color: var(--brand-text);
  text-underline-offset: 0.2em;
}

h1 {
  font-size: clamp(1.5rem, 7vw, 1.875rem);
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

h2,
h3 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.35;
}

.overline {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

/* Letter spacing breaks the joins of Arabic and Devanagari. */
:is(h1, .overline):is(:lang(ar), :lang(hi)) {
  letter-spacing: 0;
}

.secondary,
.caption {
  color: var(--text-secondary);
}

.caption {
  font-size: 0.8125rem;
}

.visually-hidden {
  position: absolute;
  overflow: hidden;
  inline-size: 1px;
  block-size: 1px;
  clip-path: inset(50%);
  white-space: nowrap;
}

.container {
  inline-size: 100%;
  max-inline-size: 66rem;
  margin-inline: auto;
  padding-inline: 1rem;
}

.container-medium {
  max-inline-size: 46rem;
}

.container-narrow {
  max-inline-size: 29rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

.stack-small {
  gap: 0.5rem;
}

.stack-large {
  gap: 1.5rem;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.inline-justified {
  justify-content: space-between;
  row-gap: 0.75rem;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 22rem), 1fr));
  align-items: start;
  gap: 1.5rem;
}

main {
  flex: 1;
  padding-block: clamp(1.5rem, 4vw, 2.5rem) 3rem;
}

.site-header {
  padding-block: 0.5rem;
  border-block-end: 1px solid var(--border);
  background: var(--surface);
}

.site-header nav,
.site-footer .inline {
  gap: 0 1.25rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-block-size: 2.75rem;
  color: var(--text);
  font-size: 1.1875rem;
  font-weight: 800;
  letter-spacing: -0.025em;
  text-decoration: none;
}

.brand .icon {
  color: var(--brand-accent);
  font-size: 1.75rem;
  fill-rule: evenodd;
}

.site-footer {
  padding-block: 0.5rem;
  border-block-start: 1px solid var(--border);
  font-size: 0.8125rem;
}

.language-menu {
  position: relative;
}

.language-menu ul {
  position: absolute;
  inset-block-end: 100%;
  display: grid;
  grid-template-columns: repeat(2, 8rem);
  padding: 0.5rem 1rem;
  box-shadow: 0 8px 32px rgb(8 20 38 / 20%);
  list-style: none;
}

.language-menu [aria-current] {
  color: var(--brand-text);
  text-decoration: underline;
}
