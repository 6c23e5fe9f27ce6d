const DEBOUNCE_MS = 350;

/** Copies each changed live region of the server's `html` into the page. */
function updateLiveRegions(html) {
  const fragment = new DOMParser().parseFromString(html, 'text/html');
  for (const source of fragment.querySelectorAll('[data-live-region]')) {
    const target = document.getElementById(source.id);
    if (!target.isEqualNode(source)) {
      target.replaceChildren(...source.childNodes);
    }
  }
}

async function fetchPreview(form, signal) {
  const response = await fetch(form.dataset.previewUrl, {
    method: 'POST',
    body: new URLSearchParams(new FormData(form)),
    signal,
  });
  if (!response.ok) {
    throw new Error(`Preview request failed with status ${response.status}`);
  }
  return response.text();
}

export function enableLivePreview(form) {
  const failureMessage = document.getElementById('preview-failure');
  let timer;
  let controller;

  async function refreshPreview(signal) {
    try {
      updateLiveRegions(await fetchPreview(form, signal));
      failureMessage.hidden = true;
    } catch {
      if (!signal.aborted) {
        failureMessage.hidden = false;
      }
    }
  }

  form.addEventListener('input', () => {
    clearTimeout(timer);
    controller?.abort();
    controller = new AbortController();
    timer = setTimeout(refreshPreview, DEBOUNCE_MS, controller.signal);
  });
}
