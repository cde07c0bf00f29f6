import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

function isDeepEqual(previous: unknown, next: unknown): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

/** Like `createSelector`, and keeps the previous result while its content is equal. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isDeepEqual },
});
