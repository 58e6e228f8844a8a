/* Components shared by the portal and the editor. They follow the app's ui/ kit. */

.icon {
  flex: none;
  inline-size: 1em;
  block-size: 1em;
  font-size: 1.25rem;
  fill: currentcolor;
}

[dir="rtl"] :is(.icon-arrow-left, .icon-chevron-right, .icon-open-in-new) {
  scale: -1 1;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  inline-size: 2.5rem;
  block-size: 2.5rem;
  border-radius: 12px;
  background: var(--tone-background);
  color: var(--tone-text);
}

.card {
  padding: clamp(1rem, 3vw, 1.25rem);
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.list {
  overflow: hidden;
  padding: 0;
  list-style: none;
}

.list > li + li {
  border-block-start: 1px solid var(--border);
}

.bullet-list {
  padding-inline-start: 1.25rem;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  color: inherit;
  text-decoration: none;
}

.list .row {
  padding: 0.75rem 1rem;
  outline-offset: -4px;
}

a.row:is(:hover, :active) {
  background: var(--surface-muted);
}

.row > .icon {
  color: var(--text-secondary);
}

.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.row-title {
  font-weight: 600;
}

.empty-state {
  align-items: center;
  padding-block: 2rem;
  text-align: center;
}

.badge,
.banner {
  border: 1px solid var(--tone-border);
  background: var(--tone-background);
  color: var(--tone-text);
}

.badge {
  padding: 0.125rem 0.625rem;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}

.banner {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 1rem;
  border-radius: 12px;
}

.banner .icon {
  margin-block-start: 1px;
}

.button,
.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  min-block-size: 2.75rem;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button {
  padding: 0.5rem 1.125rem;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--tone-accent);
  color: var(--on-accent);
}

.button-secondary {
  border-color: var(--tone-border);
  background: var(--tone-background);
  color: var(--tone-text);
}

.button:hover {
  filter: brightness(0.96);
}

.text-button {
  padding: 0;
  border: 0;
  background: none;
  color: var(--tone-text);
}

.text-button:hover {
  text-decoration: underline;
}

:is(.button, .text-button):active {
  scale: 0.98;
}

.back-link {
  align-self: start;
  margin-block: -0.75rem;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
}

.field label,
.field-error {
  font-size: 0.8125rem;
  font-weight: 600;
}

.field-error {
  color: var(--danger-text);
}

.input {
  inline-size: 100%;
  min-block-size: 2.75rem;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  outline-offset: -1px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms the page when an input's font is smaller than this. */
  font-size: 1rem;
}

.input[aria-invalid] {
  border-color: var(--danger-accent);
  outline-color: var(--danger-accent);
}

.input::placeholder {
  color: var(--text-secondary);
}

select.input {
  padding-inline-end: 2rem;
  background: var(--surface) url("chevron-down.svg") no-repeat right 0.5rem center / 1.5rem;
  appearance: none;
}

[dir="rtl"] select.input {
  background-position-x: left 0.5rem;
}
