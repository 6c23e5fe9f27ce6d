import {
  lessonInputSchema,
  planInputSchema,
} from '@threefold/rules/plans/planSchemas.js';
import matter from 'gray-matter';

const DAY_HEADING_PATTERN = /^Day (\d+):(.*)$/i;
const PASSAGES_PATTERN = /^Passages:(.*)/i;
const SECTION_HEADING_PATTERN = /^### +(question|practice|prayer) *$/im;

/** Returns the text before the first match of `headingPattern`, and each section. */
function splitSections(text, headingPattern) {
  const [introduction, ...parts] = text.split(headingPattern);
  const sections = [];
  for (let index = 0; index < parts.length; index += 2) {
    sections.push({heading: parts[index].trim(), text: parts[index + 1]});
  }
  return {introduction: introduction.trim(), sections};
}

function unwrapLines(text) {
  return text.trim().replace(/(?<!\n)\n(?!\n)/g, ' ');
}

function parseFields(schema, fields, location) {
  const {data, error} = schema.safeParse(fields);
  if (error) {
    throw new Error(`${location}: ${error.issues[0].message}`);
  }
  return data;
}

function parseLesson({heading, text}, dayIndex, fileName) {
  const [, dayNumber, title] = DAY_HEADING_PATTERN.exec(heading) ?? [];
  if (Number(dayNumber) !== dayIndex) {
    throw new Error(
      `${fileName}: expected "## Day ${dayIndex}: Title", found "## ${heading}"`,
    );
  }
  const {introduction, sections} = splitSections(text, SECTION_HEADING_PATTERN);
  const getSectionText = (name) =>
    sections.find((section) => section.heading.toLowerCase() === name)?.text ??
    '';
  const fields = {
    dayIndex,
    title,
    passages: PASSAGES_PATTERN.exec(introduction)?.[1]
      .split(';')
      .map((reference) => reference.trim())
      .filter(Boolean),
    bodyMarkdown: introduction.replace(PASSAGES_PATTERN, ''),
    question: unwrapLines(getSectionText('question')),
    practice: getSectionText('practice'),
    prayer: unwrapLines(getSectionText('prayer')),
  };
  return parseFields(lessonInputSchema, fields, `${fileName}, day ${dayIndex}`);
}

/** Returns `{plan, lessons}`, or throws an error that names `fileName` and the day. */
export function parsePlanFile(source, fileName) {
  const {data, content} = matter(source.replaceAll('\r\n', '\n'));
  const {introduction, sections} = splitSections(content, /^## (.*)$/m);
  if (sections.length === 0) {
    throw new Error(`${fileName}: expected a "## Day 1: Title" heading`);
  }
  const fields = {
    ...data,
    days: sections.length,
    description: unwrapLines(introduction),
  };
  return {
    plan: parseFields(planInputSchema, fields, fileName),
    lessons: sections.map((section, index) =>
      parseLesson(section, index + 1, fileName),
    ),
  };
}
