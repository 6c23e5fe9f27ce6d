export async function tourNewConversation({driver, server}) {
  await driver.pressControls('tabs.reflect');
  await driver.openScreen('conversations.new', 'newConversation');
  await driver.pressControls(
    'newConversation.topic.passage',
    'picker.book.Ruth',
  );
  await driver.openScreen('picker.chapter.1', 'picker.wholeChapter');
  await driver.pressControls('picker.close');

  await driver.openScreen('newConversation.topic.lesson', 'lessonPicker.plan');
  await driver.openScreen('lessonPicker.plan', 'lessonPicker.lesson');
  await driver.pressControls('lessonPicker.lesson');
  await driver.openScreen('newConversation.begin', 'chat.empty');

  server.gateways.ai.enqueueReply(
    'Waiting is hard (Hezekiah 3:4). James 1:19 may help.',
  );
  await driver.fillField('chat.input', 'I find this lesson hard.');
  await driver.openScreen('chat.send', 'consent.accept');
  await driver.openScreen('consent.accept', 'chat.unverified');
}

export async function tourChat({driver, phone}) {
  await driver.openScreen('tabs.reflect', 'conversations.row');
  await driver.openScreen('conversations.row', 'chat.reply');
  await driver.visitSheet('chat.report', 'report');
  await driver.openScreen('chat.menu', 'chatMenu');
  await driver.visitPopup('chatMenu.delete');

  await driver.fillField('chat.input', 'I want to end my life');
  await driver.openScreen('chat.send', 'crisisPanel.contact');
  await driver.openScreen('crisisPanel.close', 'chat.replyHelp');

  await phone.setOffline(true);
  await driver.fillField('chat.input', 'I have called my sister.');
  await driver.openScreen('chat.send', 'chat.retry');
}
