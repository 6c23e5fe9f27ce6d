/** Fills each field of `values` on the page `pageId`, and presses its submit button. */
export async function submitForm(page, pageId, values = {}) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByTestId(`${pageId}.${name}`).fill(value);
  }
  await page.getByTestId(`${pageId}.submit`).click();
}
