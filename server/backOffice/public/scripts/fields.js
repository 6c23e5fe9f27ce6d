export function enableTodayButton(button) {
  button.addEventListener('click', () => {
    const input = document.getElementById(button.dataset.setToday);
    const now = new Date();
    // A date input reads its value in UTC.
    input.valueAsNumber = Date.UTC(
      now.getFullYear(),
      now.getMonth(),
      now.getDate(),
    );
    input.dispatchEvent(new Event('input', {bubbles: true}));
  });
}

/** Refuses an oversized file before it is uploaded. */
export function enableFileSizeCheck(input) {
  input.addEventListener('change', () => {
    const {maxBytes, tooLargeMessage} = input.dataset;
    const isTooLarge = input.files[0]?.size > Number(maxBytes);
    input.setCustomValidity(isTooLarge ? tooLargeMessage : '');
    input.reportValidity();
  });
}
