import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, describe, it} from 'node:test';
import {startConversation} from '../../support/testConversation.js';
import {startTestServer} from '../../support/testServer.js';

const FREE_TOPIC = {topicType: 'free', topicRef: null, dimension: 'self'};

describe('conversations', () => {
  let server;
  let member;
  before(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    member = await server.signUpMember();
  });
  after(() => server.close());

  async function readTwoPages(path) {
    const first = (await member.get(path)).body;
    const second = (await member.get(`${path}?cursor=${first.cursor}`)).body;
    assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
    return [first.items, second.items];
  }

  async function reportNewReply(text) {
    const conversation = await startConversation(member);
    server.gateways.ai.enqueueReply(text);
    const {reply} = await conversation.sendMessage('Hello');
    const path = `${conversation.path}/messages/${reply.id}/report`;
    await member.post(path, {reason: 'unkind'});
    return path;
  }

  async function findReports(text) {
    const reports = await server.features.companion.listReportedReplies();
    return reports.filter((report) => report.text === text);
  }

  it('creates one conversation for a repeated id', async () => {
    const body = {...FREE_TOPIC, id: randomUUID()};
    await Promise.all([
      member.post('/conversations', body),
      member.post('/conversations', body),
    ]);

    assert.equal((await member.get('/conversations')).body.items.length, 1);
  });

  it('titles a passage with its canonical reference', async () => {
    const conversation = await startConversation(member, {
      topicType: 'passage',
      topicRef: 'ps 23',
    });

    assert.equal((await conversation.getDetails()).title, 'Psalms 23');
  });

  it('titles an open conversation from the topical index', async () => {
    const conversation = await startConversation(member);
    await conversation.sendMessage('We are in debt.');

    const {title, preview} = await conversation.getDetails();

    assert.deepEqual(
      {title, preview},
      {title: 'Money', preview: 'Matthew 6:31'},
    );
  });

  for (const [topicType, topicRef] of [
    ['passage', 'John 3:99'],
    ['passage', 'Hezekiah 3:4'],
    ['passage', null],
    ['lesson', 'not an id'],
    ['lesson', '00000000-0000-4000-8000-000000000000'],
  ]) {
    it(`refuses the ${topicType} topic ${topicRef}`, async () => {
      const {body} = await member.post('/conversations', {
        ...FREE_TOPIC,
        topicType,
        topicRef,
      });

      assert.deepEqual(body.error.fields, {
        topicRef: `We could not find that ${topicType}.`,
      });
    });
  }

  it('pages through every conversation once', async () => {
    await Promise.all(
      Array.from({length: 55}, () => member.post('/conversations', FREE_TOPIC)),
    );

    const ids = (await readTwoPages('/conversations')).flat().map(({id}) => id);

    assert.deepEqual([ids.length, new Set(ids).size], [55, 55]);
  });

  it('pages from the latest messages to earlier ones', async () => {
    const conversation = await startConversation(member, {hasConsent: false});
    const texts = Array.from({length: 52}, (_, index) => `Thought ${index}`);
    for (const text of texts) {
      await conversation.sendMessage(text);
    }

    const [latest, earlier] = await readTwoPages(
      `${conversation.path}/messages`,
    );

    assert.deepEqual(
      [...earlier, ...latest].map(({text}) => text),
      texts,
    );
  });

  it('answers 404 to another member', async () => {
    const {path} = await startConversation(member);
    const reportPath = await reportNewReply('A reply for its owner.');
    const otherMember = await server.signUpMember();

    const responses = await Promise.all([
      otherMember.get(path),
      otherMember.delete(path),
      otherMember.get(`${path}/messages`),
      otherMember.post(`${path}/messages`, {id: randomUUID(), text: 'Hello'}),
      otherMember.post('/conversations', {
        ...FREE_TOPIC,
        id: path.split('/').at(-1),
      }),
      otherMember.post(reportPath, {}),
    ]);

    assert.deepEqual(
      new Set(responses.map(({status}) => status)),
      new Set([404]),
    );
  });

  it('exports a conversation until it is deleted', async () => {
    const {exportMemberData} = server.features.companion;
    const conversation = await startConversation(member);
    await conversation.sendMessage('Hello');
    assert.equal(
      (await exportMemberData(member.user.id)).messages[0].text,
      'Hello',
    );

    await member.delete(conversation.path);

    assert.deepEqual(await exportMemberData(member.user.id), {
      conversations: [],
      messages: [],
      reportedReplies: [],
    });
  });

  it('shows a reported reply once, without the member', async () => {
    await member.post(await reportNewReply('A curt reply.'), {reason: 'other'});

    const reports = await findReports('A curt reply.');

    assert.deepEqual(reports.map(Object.keys), [
      ['id', 'text', 'citations', 'reason', 'reportedAt'],
    ]);
  });

  it('removes a dismissed report', async () => {
    await reportNewReply('A reply to dismiss.');
    const [report] = await findReports('A reply to dismiss.');

    await server.features.companion.dismissReport(report.id);

    assert.deepEqual(await findReports('A reply to dismiss.'), []);
  });
});
