import {infiniteQueryOptions} from '@tanstack/react-query';

// A result that reaches the server between two pages can make them overlap.
function selectDistinctQuestions({pages}) {
  const questions = pages.flatMap((page) => page.items);
  return [
    ...new Map(questions.map((question) => [question.id, question])).values(),
  ];
}

export function createDealQuery(api, {id, mode, category}) {
  return infiniteQueryOptions({
    queryKey: ['deal', id],
    queryFn: ({pageParam}) =>
      api.get('/trivia/questions', {category, mode, cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
    select: selectDistinctQuestions,
    // A refetch would deal different cards in the middle of the game.
    staleTime: Infinity,
    gcTime: 0,
  });
}
