// Enhances the post form: live preview, an upload size check, and a guard for unsaved changes.

// At expiry, measured from the last keystroke, the preview is rendered again.
const PREVIEW_DEBOUNCE_MS = 250;

const form = document.getElementById("post-form");
const { title, body_md: body, cover_file: coverFile, csrf_token: csrfToken } = form.elements;
const previewTitle = document.getElementById("preview-title");
const previewBody = document.getElementById("preview-body");
const previewCover = document.getElementById("preview-cover");
const previewError = document.getElementById("preview-error");

let hasUnsavedChanges = "unsaved" in form.dataset;
let previewTimer;

async function fetchPreview(markdown) {
  const response = await fetch(form.dataset.previewUrl, {
    method: "POST",
    body: new URLSearchParams({ body_md: markdown, csrf_token: csrfToken.value }),
    // A redirect leads to the sign-in page, which must not be shown as the preview.
    redirect: "error",
  });
  if (!response.ok) throw new Error(`Preview request failed: status=${response.status}`);
  return response.text();
}

async function updatePreview() {
  const markdown = body.value;
  try {
    const html = await fetchPreview(markdown);
    // Responses can arrive out of order; only the one for the current text is shown.
    if (markdown === body.value) previewBody.innerHTML = html;
    previewError.hidden = true;
  } catch {
    previewError.hidden = false;
  }
}

title.addEventListener("input", () => {
  previewTitle.textContent = title.value;
});

body.addEventListener("input", () => {
  clearTimeout(previewTimer);
  previewTimer = setTimeout(updatePreview, PREVIEW_DEBOUNCE_MS);
});

coverFile.addEventListener("change", () => {
  const [file] = coverFile.files;
  const isTooLarge = file?.size > Number(coverFile.dataset.maxBytes);
  coverFile.setCustomValidity(isTooLarge ? coverFile.dataset.sizeMessage : "");
  if (coverFile.reportValidity() && file) {
    previewCover.src = URL.createObjectURL(file);
    previewCover.hidden = false;
  }
});

form.addEventListener("input", () => {
  hasUnsavedChanges = true;
});

// The second click of a double click would submit the form again and duplicate a new post.
for (const button of document.querySelectorAll("button[form]")) {
  button.addEventListener("click", (event) => {
    if (event.detail > 1) event.preventDefault();
  });
}

form.addEventListener("submit", () => {
  hasUnsavedChanges = false;
});

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});
