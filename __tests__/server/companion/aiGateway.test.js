import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, it} from 'node:test';
import {inspect} from 'node:util';
import {AiProviderError, createAiGateway} from '../../../server/gateways/ai.js';
import {startAiProviderServer} from '../../support/aiProviderServer.js';

const PRIVATE_TEXT = 'A private worry';
const PROVIDERS = [
  {
    kind: 'openai',
    path: '/v1/chat/completions',
    header: ['authorization', 'Bearer test-key'],
  },
  {kind: 'anthropic', path: '/v1/messages', header: ['x-api-key', 'test-key']},
  {
    kind: 'openai-compatible',
    path: '/v1/chat/completions',
    header: ['authorization', 'Bearer test-key'],
  },
];
const FAILURES = {
  'a refusal': {stop: 'refusal'},
  'an empty reply': {text: ''},
  'a truncated reply': {text: 'As Paul wr', stop: 'truncated'},
  'HTTP 429': {status: 429},
  'HTTP 500': {status: 500},
};

for (const {kind, path, header} of PROVIDERS) {
  describe(`AI gateway for ${kind}`, () => {
    let provider;
    let gateway;
    before(async () => {
      provider = await startAiProviderServer();
      gateway = createAiGateway(provider.getSettings(kind));
    });
    beforeEach(() => provider.reset());
    after(() => provider.close());

    function requestReply(signal) {
      return gateway.reply(
        {systemPrompt: 'The policy'},
        [{role: 'user', text: PRIVATE_TEXT}],
        {signal},
      );
    }

    it('returns the reply text', async () => {
      assert.equal(await requestReply(), provider.responses.reply.text);
    });

    it('sends the key, the system prompt and the messages', async () => {
      await requestReply();

      const [request] = provider.requests;
      const [headerName, headerValue] = header;
      assert.equal(request.path, path);
      assert.equal(request.headers[headerName], headerValue);
      assert.match(JSON.stringify(request.body), /The policy.*A private worry/);
    });

    for (const [name, response] of Object.entries(FAILURES)) {
      it(`rejects ${name} after one request`, async () => {
        provider.responses.reply = response;

        await assert.rejects(requestReply(), AiProviderError);
        assert.equal(provider.requests.length, 1);
      });
    }

    it('rejects a stalled request when its signal aborts', async () => {
      provider.responses.reply = {isStalled: true};

      await assert.rejects(
        requestReply(AbortSignal.timeout(50)),
        AiProviderError,
      );
    });

    it('keeps message text out of its errors', async () => {
      provider.responses.reply = {status: 500};

      const error = await requestReply().catch((rejection) => rejection);

      assert.equal(error.code, 'http_500');
      assert.ok(!inspect(error).includes(PRIVATE_TEXT));
    });

    it('parses a verdict inside a code fence', async () => {
      provider.responses.verdict = {
        text: '```json\n{"crisis": true, "kind": "abuse"}\n```',
      };

      assert.deepEqual(await gateway.classify(PRIVATE_TEXT, {}), {
        crisis: true,
        kind: 'abuse',
      });
    });

    it('keeps a crisis verdict whose kind is unknown', async () => {
      provider.responses.verdict = {text: '{"crisis": true, "kind": "other"}'};

      assert.deepEqual(await gateway.classify(PRIVATE_TEXT, {}), {
        crisis: true,
        kind: null,
      });
    });

    it('rejects a verdict that is not JSON', async () => {
      provider.responses.verdict = {text: 'Probably fine.'};

      await assert.rejects(gateway.classify(PRIVATE_TEXT, {}), {
        code: 'invalid_verdict',
      });
    });
  });
}

describe('AI gateway with provider variations', () => {
  let provider;
  before(async () => {
    provider = await startAiProviderServer();
  });
  after(() => provider.close());

  function requestReply(settings, response) {
    provider.responses.reply = response;
    return createAiGateway(settings).reply(
      {systemPrompt: 'The policy'},
      [{role: 'user', text: PRIVATE_TEXT}],
      {},
    );
  }

  it('accepts an Anthropic base URL without /v1', async () => {
    const settings = provider.getSettings('anthropic');
    const baseUrl = new URL(settings.baseUrl).origin;

    assert.equal(
      await requestReply({...settings, baseUrl}, {text: 'Hello'}),
      'Hello',
    );
  });

  it('accepts a compatible server’s own finish reason', async () => {
    const settings = provider.getSettings('openai-compatible');

    assert.equal(
      await requestReply(settings, {text: 'Hello', finishReason: 'eos'}),
      'Hello',
    );
  });

  it('removes a compatible model’s reasoning from the reply', async () => {
    const settings = provider.getSettings('openai-compatible');

    assert.equal(
      await requestReply(settings, {text: '<think>Be brief.</think>Hello'}),
      'Hello',
    );
  });
});
