function wrapSelection(textarea, {before, after, sample}) {
  const {selectionStart, selectionEnd, value} = textarea;
  const selection = value.slice(selectionStart, selectionEnd);
  // Markdown ignores an emphasis marker that has a space on its inner side.
  const selectedWords = selection.trim();
  const start = selectionStart + selection.indexOf(selectedWords);
  const words = selectedWords || sample;
  textarea.setRangeText(
    before + words + after,
    start,
    start + selectedWords.length,
  );
  textarea.setSelectionRange(
    start + before.length,
    start + before.length + words.length,
  );
}

function prefixLines(textarea, prefix) {
  const {selectionStart, selectionEnd, value} = textarea;
  const start = value.slice(0, selectionStart).lastIndexOf('\n') + 1;
  const selection = value.slice(start, selectionEnd).trimEnd();
  const lines = selection.split('\n').map((line) => prefix + line);
  textarea.setRangeText(
    lines.join('\n'),
    start,
    start + selection.length,
    'end',
  );
}

export function enableFormattingToolbar(toolbar) {
  const textarea = document.getElementById(toolbar.dataset.toolbarFor);
  for (const button of toolbar.querySelectorAll('button')) {
    button.addEventListener('click', () => {
      if (button.dataset.linePrefix) {
        prefixLines(textarea, button.dataset.linePrefix);
      } else {
        wrapSelection(textarea, button.dataset);
      }
      textarea.focus();
      textarea.dispatchEvent(new Event('input', {bubbles: true}));
    });
  }
}
