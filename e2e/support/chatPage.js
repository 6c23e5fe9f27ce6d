export async function openReflectTab(page) {
  await page.getByRole('tab', {name: 'Reflect'}).click();
}

export async function openNewChat(page) {
  await openReflectTab(page);
  await page.getByTestId('conversations.new').click();
  await page.getByTestId('newConversation.begin').click();
  await page.getByTestId('chat.input').waitFor();
}

export async function openLatestChat(page) {
  await openReflectTab(page);
  await page.getByTestId('conversations.row').first().click();
}

export async function sendMessage(page, text) {
  await page.getByTestId('chat.input').fill(text);
  await page.getByTestId('chat.send').click();
}

/** Sends a member's first message, consents, and waits for the reply. */
export async function startChat(page, text) {
  await openNewChat(page);
  await sendMessage(page, text);
  await page.getByTestId('consent.accept').click();
  await page.getByTestId('chat.reply').waitFor();
}
