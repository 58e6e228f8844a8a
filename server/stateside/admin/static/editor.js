// Enhances the post form: live preview, an upload size check, and guards for unsaved changes.

// At expiry, measured from the last keystroke, the preview is rendered again.
const PREVIEW_DEBOUNCE_MS = 250;

const form = document.getElementById("post-form");
const { title, body_md: body, cover_file: coverFile, csrf_token: csrfToken } = form.elements;
const previewTitle = document.getElementById("preview-title");
const previewBody = document.getElementById("preview-body");
const previewCover = document.getElementById("preview-cover");
const previewError = document.getElementById("preview-error");
const saveError = document.getElementById("save-error");

let hasUnsavedChanges = "unsaved" in form.dataset;
let previewTimer;
let isSessionVerified = false;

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

// Also takes the current CSRF token, which changes if the editor signs in again in another tab.
async function verifySession() {
  const response = await fetch(form.dataset.csrfTokenUrl, { redirect: "error" });
  if (!response.ok) throw new Error(`CSRF token request failed: status=${response.status}`);
  csrfToken.value = await response.text();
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

// The second click of a double click would submit the form again and be reported as a conflict.
for (const button of document.querySelectorAll("button[form]")) {
  button.addEventListener("click", (event) => {
    if (event.detail > 1) event.preventDefault();
  });
}

// Submitting while offline or signed out would replace the page and lose the text.
form.addEventListener("submit", async (event) => {
  if (isSessionVerified) {
    hasUnsavedChanges = false;
    return;
  }
  event.preventDefault();
  try {
    await verifySession();
  } catch {
    saveError.hidden = false;
    return;
  }
  isSessionVerified = true;
  form.requestSubmit(event.submitter);
  isSessionVerified = false;
});

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});
