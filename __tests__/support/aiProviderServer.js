import {once} from 'node:events';
import express from 'express';

const NO_CRISIS_JSON = '{"crisis": false, "kind": null}';

function createChatCompletion({
  text = null,
  stop = 'complete',
  finishReason = 'stop',
}) {
  const isRefusal = stop === 'refusal';
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1800000000,
    model: 'test-model',
    choices: [
      {
        index: 0,
        message: {
          role: 'assistant',
          content: text,
          refusal: isRefusal ? 'I cannot help with that.' : null,
        },
        finish_reason: stop === 'truncated' ? 'length' : finishReason,
      },
    ],
    usage: {prompt_tokens: 10, completion_tokens: 10, total_tokens: 20},
  };
}

function createAnthropicMessage({text, stop = 'complete'}) {
  const stopReasons = {
    complete: 'end_turn',
    truncated: 'max_tokens',
    refusal: 'refusal',
  };
  return {
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    model: 'test-model',
    content: text ? [{type: 'text', text}] : [],
    stop_reason: stopReasons[stop],
    stop_sequence: null,
    usage: {input_tokens: 10, output_tokens: 10},
  };
}

/**
 * Serves the OpenAI Chat Completions and Anthropic Messages formats on a local
 * port. `responses.reply` and `responses.verdict` each hold `{text, stop}`,
 * `{status}` or `{isStalled}`.
 */
export async function startAiProviderServer() {
  const requests = [];
  const responses = {};

  function resetServer() {
    requests.length = 0;
    responses.reply = {text: 'James 1:19 puts listening first.'};
    responses.verdict = {text: NO_CRISIS_JSON};
  }

  function createHandler(createBody) {
    return ({path, headers, body}, response) => {
      requests.push({path, headers, body});
      const scripted =
        body.model === 'verdict-model' ? responses.verdict : responses.reply;
      if (scripted.status) {
        response.status(scripted.status).json({
          type: 'error',
          error: {type: 'api_error', message: JSON.stringify(body)},
        });
      } else if (!scripted.isStalled) {
        response.json(createBody(scripted));
      }
    };
  }

  resetServer();
  const server = express()
    .use(express.json())
    .post('/v1/chat/completions', createHandler(createChatCompletion))
    .post('/v1/messages', createHandler(createAnthropicMessage))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    requests,
    responses,
    reset: resetServer,
    getSettings: (provider) => ({
      provider,
      baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
      apiKey: 'test-key',
      model: 'reply-model',
      classifierModel: 'verdict-model',
    }),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
