import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createLessonParser} from '@threefold/rules/plans/lessonMarkdown.js';
import MarkdownIt from 'markdown-it';

const parser = createLessonParser(MarkdownIt);

for (const url of ['threefold://help', 'https://example.org/page']) {
  test(`${url} becomes a link`, () => {
    assert.equal(
      parser.renderInline(`[help](${url})`),
      `<a href="${url}">help</a>`,
    );
  });
}

for (const url of [
  'http://example.org',
  'tel:5550100',
  'threefold://settings',
  'data:text/html,x',
  '//example.org',
]) {
  test(`${url} stays text`, () => {
    assert.equal(parser.renderInline(`[help](${url})`), `[help](${url})`);
  });
}

test('neither Markdown nor HTML produces an image', () => {
  assert.doesNotMatch(
    parser.render('![x](https://example.org/x.png) <img src="x">'),
    /<img/,
  );
});
