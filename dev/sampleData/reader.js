const DAY_MS = 24 * 60 * 60 * 1000;

const SAMPLE_ANNOTATIONS = [
  {path: '/highlights/John/3/16', colour: 'green'},
  {
    path: '/notes/Psalms/23/4',
    text: 'Through the valley, not around it. Read this again before Thursday’s appointment.',
  },
  {path: '/bookmarks/Romans/12/9'},
  {path: '/highlights/1 Corinthians/13/4', colour: 'pink'},
  {
    path: '/notes/James/1/19',
    text: 'Listen to the end of the sentence before I start on my answer.',
  },
  {path: '/highlights/Ecclesiastes/4/12', colour: 'yellow'},
  {path: '/highlights/Philippians/4/6', colour: 'blue'},
  {path: '/bookmarks/Psalms/119/105'},
];

export async function seedAnnotations({member}) {
  for (const [index, {path, ...content}] of SAMPLE_ANNOTATIONS.entries()) {
    const updatedAt = new Date(Date.now() - index * DAY_MS).toISOString();
    await member.put(path, {...content, updatedAt});
  }
}
