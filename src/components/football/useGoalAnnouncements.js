import { useFocusEffect } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { goalSeenWithoutAlert } from '../../redux';
import { announce } from './announce';

/**
 * While this screen is in front, tells a screen reader of each goal in one match, or else in any.
 * A goal that gave an alert is left out, since the system reads that aloud.
 */
export function useGoalAnnouncements(onlyMatchId) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      function effect({ payload: { matchId, title, body } }) {
        if (!onlyMatchId || matchId === onlyMatchId) announce(`${title} ${body}`);
      }
      return dispatch(addListener({ actionCreator: goalSeenWithoutAlert, effect }));
    }, [dispatch, onlyMatchId]),
  );
}
