import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { App } from '../../App';
import { launch } from '../stores/launch';
import { store } from '../stores/store';

// The whole app on a phone's code paths: its animations, pictures, sounds, calendar and gestures.

jest.setTimeout(240_000);
jest.useFakeTimers();

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(target: string | RegExp) {
  const element =
    typeof target === 'string' ? screen.getByTestId(target) : screen.getAllByRole('button', { name: target }).at(-1);
  fireEvent.press(element, { nativeEvent: {} });
  await pass(400);
}

beforeAll(() => store.dispatch(launch()));
beforeEach(async () => {
  render(<App />);
  await pass(400);
});

test('a session runs from Home to Results and History, with sound and haptics', async () => {
  await press('home-primary');
  for (let position = 1; position <= 10; position++) {
    expect(screen.getByTestId('progress').props.children).toBe(`${position} of 10`);
    expect(screen.queryByTestId('explanation')).toBeNull();
    await press('choice-0');
    expect(screen.getByTestId('explanation')).toBeTruthy();
    await press('next');
  }
  expect(screen.getByText(/^\d+ of 10 right$/)).toBeTruthy();
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  expect(createAudioPlayer.mock.results.flatMap(({ value }) => value.play.mock.calls).length).toBeGreaterThanOrEqual(
    10,
  );
  expect(notificationAsync.mock.calls.length).toBeGreaterThanOrEqual(10);
  await press(/^Home$/);
  await press(/^History$/);
  expect(screen.getAllByTestId('history-row')).toHaveLength(1);
});

test('every study screen opens', async () => {
  await press(/Study/);
  const screens = {
    Topics: /rules seen/,
    'Road signs': 'Yield',
    Saved: 'Nothing saved yet',
    Search: /want to look up/,
    'Am I ready': 'Pick a date',
  };
  for (const [row, shown] of Object.entries(screens)) {
    await press(new RegExp(row));
    expect(screen.getAllByText(shown).length).toBeGreaterThan(0);
    await press(/^Back$/);
  }
});

test('a purchase opens the duel, which plays a round', async () => {
  await press('home-duel');
  await press('unlock-buy');
  await press('duel-start');
  await pass(3000);
  await press('duel-top-choice-0');
  await press('duel-bottom-choice-0');
  expect(screen.getByTestId('duel-top-result')).toBeTruthy();
});
