import { useDeferredValue } from 'react';
import { Parts } from './Parts';
import { Prediction } from './Prediction';

/** Drawn just after the header, so that the score and its scorers answer the tap at once. */
export function UnderHeader({ match, detail }) {
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <Prediction id={match.id} />
      <Parts match={match} detail={detail} />
    </>
  );
}
