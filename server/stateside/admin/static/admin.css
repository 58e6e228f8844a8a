/* The post list, the post form and its preview. */

.chip {
  display: inline-flex;
  align-items: center;
  min-block-size: 2.75rem;
  padding-inline: 1rem;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.chip[aria-current] {
  border-color: transparent;
  background: var(--brand-accent);
  color: var(--on-accent);
}

.search-form {
  display: flex;
  flex: 0 1 22rem;
  gap: 0.5rem;
}

.search-form .button {
  flex: none;
  padding-inline: 0.75rem;
}

.post-row {
  flex-wrap: wrap;
  gap: 0.25rem 1rem;
}

.post-summary {
  display: flex;
  flex: 999 1 20rem;
  align-items: center;
  gap: 1rem;
  color: inherit;
  text-decoration: none;
}

.post-summary:hover .row-title {
  color: var(--brand-text);
  text-decoration: underline;
}

.post-status {
  flex: 1 1 12rem;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  inline-size: 6rem;
  aspect-ratio: 16 / 9;
  border-radius: 8px;
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 1rem;
}

textarea.input {
  line-height: 1.6;
  resize: vertical;
}

.input[type="file"] {
  padding: 0.375rem;
  color: var(--text-secondary);
  font-size: inherit;
}

.input::file-selector-button {
  margin-inline-end: 0.75rem;
  padding: 0.375rem 0.75rem;
  border: 0;
  border-radius: 8px;
  background: var(--brand-background);
  color: var(--brand-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.checkbox {
  min-block-size: 2.75rem;
}

.checkbox input {
  inline-size: 1.25rem;
  block-size: 1.25rem;
  accent-color: var(--brand-accent);
}

.preview-cover {
  inline-size: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 12px;
  object-fit: cover;
}

.preview-title {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

:is(.preview-title, .markdown):empty::before {
  color: var(--text-secondary);
  content: attr(data-placeholder);
}

.markdown h1 {
  font-size: 1.25rem;
}

.markdown :is(ul, ol) {
  padding-inline-start: 1.5rem;
}

.markdown li + li {
  margin-block-start: 0.375rem;
}

.markdown blockquote {
  padding-inline-start: 1rem;
  border-inline-start: 3px solid var(--brand-accent);
  color: var(--text-secondary);
}

.markdown :is(code, pre) {
  border-radius: 8px;
  background: var(--surface-muted);
  white-space: pre-wrap;
}

.markdown pre {
  padding: 0.75rem;
}

.markdown table {
  border-collapse: collapse;
}

.markdown :is(th, td) {
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--border);
  text-align: start;
}
