import { act } from '@testing-library/react-native';
import { State, type GestureType } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { waitForIdle } from './render-app';

export async function swipeHorizontally(gesture: GestureType, translationX: number) {
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await waitForIdle();
}
