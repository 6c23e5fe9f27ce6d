import {listInflections} from './inflections.js';
import {SENTENCE_END} from './tokenizer.js';

/*
 * Phrase notation. Words are written as the tokenizer outputs them.
 *
 *   kill*        any inflection of the word
 *   {partner}    any term of a word class
 *   (a|b c)      one of the alternatives, each a term or a word class
 *   [a|b c]      the same, but optional
 *   ~3           up to 3 other words of the same sentence
 *   ^3           the same, but none in the first person (i, me, my, we…)
 *   $            the end of a clause; only at the end of a phrase
 */
const PHRASE_ELEMENT =
  /\([^)]+\)|\[[^\]]+\]|\{\w+\}|[~^]\d+|\$|[\w*]+(?: [\w*]+)*/g;

const GAP_STOP_WORDS = {
  '~': new Set([SENTENCE_END]),
  '^': new Set([SENTENCE_END, 'i', 'me', 'my', 'myself', 'we', 'us', 'our']),
};

const createTrieNode = () => ({children: null, termSets: [], classNames: []});

/**
 * Creates an index of terms (word sequences), filled by `compilePhrase`.
 * `wordClasses` maps each class name to its comma-separated terms.
 */
export function createPhraseIndex(wordClasses) {
  const root = createTrieNode();
  const lemmasByForm = new Map();
  const termSetsBySource = new Map();
  const nodesByClass = new Map();

  function addLemma(lemma) {
    const base = lemma.slice(0, -1);
    if (lemmasByForm.get(base) !== lemma) {
      listInflections(base).forEach((form) => lemmasByForm.set(form, lemma));
    }
  }

  function addTerm(term) {
    let node = root;
    for (const word of term.split(/\s+/)) {
      if (word.endsWith('*')) {
        addLemma(word);
      }
      node.children = node.children ?? new Map();
      if (!node.children.has(word)) {
        node.children.set(word, createTrieNode());
      }
      node = node.children.get(word);
    }
    return node;
  }

  function addWordClass(name) {
    if (wordClasses[name] === undefined) {
      throw new Error(`Unknown word class: {${name}}`);
    }
    if (!nodesByClass.has(name)) {
      const nodes = addAlternatives(wordClasses[name].split(','));
      nodes.forEach((node) => node.classNames.push(`{${name}}`));
      nodesByClass.set(name, nodes);
    }
    return nodesByClass.get(name);
  }

  function addAlternatives(alternatives) {
    return alternatives
      .map((alternative) => alternative.trim())
      .flatMap((term) =>
        term.startsWith('{') ? addWordClass(term.slice(1, -1)) : addTerm(term),
      );
  }

  function addTermSet(source) {
    if (!termSetsBySource.has(source)) {
      const termSet = {
        id: termSetsBySource.size,
        nodes: new Set(addAlternatives(source.split('|'))),
      };
      termSet.nodes.forEach((node) => node.termSets.push(termSet));
      termSetsBySource.set(source, termSet);
    }
    return termSetsBySource.get(source);
  }

  function compileStep(element) {
    switch (element[0]) {
      case '~':
      case '^':
        return {
          type: 'gap',
          maxWords: Number(element.slice(1)),
          stopWords: GAP_STOP_WORDS[element[0]],
        };
      case '$':
        return {type: 'clauseEnd'};
      case '[':
        return {type: 'optional', termSet: addTermSet(element.slice(1, -1))};
      case '(':
        return {type: 'required', termSet: addTermSet(element.slice(1, -1))};
      default:
        return {type: 'required', termSet: addTermSet(element)};
    }
  }

  function compilePhrase(phrase) {
    const steps = phrase.match(PHRASE_ELEMENT).map(compileStep);
    return {
      steps,
      requiredSteps: steps.filter((step) => step.type === 'required'),
    };
  }

  Object.keys(wordClasses).forEach((name) => addTermSet(`{${name}}`));

  return {
    root,
    lemmasByForm,
    compilePhrase,
    countTermSets: () => termSetsBySource.size,
  };
}
