import { RestoreStore } from '../../storage/RestoreStore';
import type { Thunk } from '../store';
import { restoresLoaded } from './slice';

export function loadRestores(): Thunk {
  return async (dispatch, _getState, { records }) => {
    const summaries = await new RestoreStore(records).readSummaries();
    dispatch(restoresLoaded(summaries));
  };
}
