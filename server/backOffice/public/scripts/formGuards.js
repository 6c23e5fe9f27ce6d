// A cancelled navigation fires no event, so a busy form unlocks after this time.
const BUSY_TIMEOUT_MS = 5000;

export function requireConfirmation(form) {
  const dialog = document.getElementById('confirmation');
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    dialog.querySelector('p').textContent = form.dataset.confirmation;
    dialog.querySelector('[value="confirm"]').textContent =
      form.querySelector('button').textContent;
    dialog.returnValue = '';
    dialog.addEventListener(
      'close',
      () => {
        if (dialog.returnValue === 'confirm') {
          form.submit();
        }
      },
      {once: true},
    );
    dialog.showModal();
  });
}

export function preventRepeatedSubmission(form) {
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) {
      event.preventDefault();
    } else if (!event.defaultPrevented) {
      form.setAttribute('aria-busy', 'true');
      setTimeout(() => form.removeAttribute('aria-busy'), BUSY_TIMEOUT_MS);
    }
  });
}

export function warnOfUnsavedText(form) {
  form.addEventListener('input', () => {
    form.dataset.unsaved = 'true';
  });
  window.addEventListener('beforeunload', (event) => {
    if (form.dataset.unsaved === 'true' && !form.hasAttribute('aria-busy')) {
      event.preventDefault();
    }
  });
}
