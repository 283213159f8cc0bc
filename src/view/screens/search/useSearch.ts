import { type Dispatch, useReducer } from 'react';
import { useInterpretQueryMutation } from '../../../shared/api/generatedApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  type SearchRequest,
  searchSubmitted,
} from '../../../shared/redux/searchSlice';
import {
  INITIAL_SEARCH_STATE,
  reduceSearch,
  type SearchAction,
  type SearchState,
} from './searchState';

interface Search {
  state: SearchState;
  dispatch: Dispatch<SearchAction>;
  submit(request: SearchRequest): Promise<void>;
  interpretationError: unknown;
}

export function useSearch(): Search {
  const dispatchToStore = useAppDispatch();
  const [state, dispatch] = useReducer(reduceSearch, INITIAL_SEARCH_STATE);
  const [interpretQuery, { error }] = useInterpretQueryMutation();

  async function submit(request: SearchRequest): Promise<void> {
    const { mode } = request;
    const text = request.text.trim();
    dispatch({ type: 'submitted', request: { text, mode } });

    if (text === '') {
      return;
    }

    dispatchToStore(searchSubmitted({ text, mode }));

    if (mode === 'interpretation') {
      const { data: result } = await interpretQuery({ body: { text } });

      if (result) {
        dispatch({ type: 'interpreted', text, result });
      }
    }
  }

  return { state, dispatch, submit, interpretationError: error };
}
