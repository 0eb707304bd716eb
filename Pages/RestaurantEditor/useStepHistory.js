import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';

/** Returns `[step, openStep]`. Android's back key returns to the steps opened before. */
export function useStepHistory(initialStep) {
  const isFocused = useIsFocused();
  const [history, setHistory] = useState([initialStep]);
  const closeStep = useCallback(() => setHistory((steps) => steps.slice(0, -1)), []);
  useAndroidBackButton(isFocused && history.length > 1, closeStep);

  function openStep(step) {
    Keyboard.dismiss();
    setHistory((steps) =>
      steps.includes(step) ? steps.slice(0, steps.indexOf(step) + 1) : [...steps, step],
    );
  }

  return [history.at(-1), openStep];
}
