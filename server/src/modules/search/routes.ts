import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdSchema } from '../../http/schemas.ts';
import type { App } from '../../module.ts';
import { deriveAttributes } from '../taxonomy/attributes.ts';
import { getCompletions } from '../taxonomy/suggestions.ts';
import {
  CountQuerySchema,
  InterpretationSchema,
  ListingSuggestionSchema,
  ResultCountSchema,
  SearchPageSchema,
  SearchQuerySchema,
  SearchTextSchema,
  SizeMatchQuerySchema,
} from './schemas.ts';
import { countResults, findSizeMatches, searchItems } from './service.ts';

const SUGGESTION_COUNT = 8;

export function registerSearchRoutes(app: App, context: Context): void {
  app.get(
    '/items',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'searchItems',
        tags: ['Items'],
        querystring: SearchQuerySchema,
        response: { 200: SearchPageSchema },
      },
    },
    request => searchItems(context, request.query),
  );

  app.get(
    '/search/count',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'countSearchResults',
        tags: ['Items'],
        querystring: CountQuerySchema,
        response: { 200: ResultCountSchema },
      },
    },
    request => countResults(context, request.query),
  );

  app.get(
    '/search/size-matches',
    {
      schema: {
        operationId: 'listSizeMatches',
        description: 'Those of the given items that pass the size filters.',
        tags: ['Items'],
        querystring: SizeMatchQuerySchema,
        response: { 200: Type.Object({ ids: Type.Array(IdSchema) }) },
      },
    },
    async request => ({ ids: await findSizeMatches(context, request.query) }),
  );

  app.get(
    '/search/suggestions',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listSearchSuggestions',
        querystring: Type.Object({ prefix: Type.String({ maxLength: 300 }) }),
        response: {
          200: Type.Object({ suggestions: Type.Array(Type.String()) }),
        },
      },
    },
    request => ({
      suggestions: getCompletions(request.query.prefix, SUGGESTION_COUNT),
    }),
  );

  app.post(
    '/search/interpretations',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'interpretQuery',
        body: Type.Object({ text: SearchTextSchema }),
        response: { 200: InterpretationSchema },
      },
    },
    request => context.queryInterpreter.interpretQuery(request.body.text),
  );

  app.post(
    '/listing-suggestions',
    {
      schema: {
        operationId: 'suggestListingDetails',
        body: Type.Object({ title: SearchTextSchema }),
        response: { 200: ListingSuggestionSchema },
      },
    },
    request => deriveAttributes(request.body.title),
  );
}
