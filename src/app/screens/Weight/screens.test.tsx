import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { weightTable } from '../../../database/weights';
import { buildWeight } from '../../../testing/builders';
import { openTestAccount, renderScreen } from '../../../testing/renderScreen';
import { formatLocalDate, shiftLocalDate } from '../../../utils/dates';
import { WeightEntryScreen } from './WeightEntryScreen';
import { WeightScreen } from './WeightScreen';

// The first render loads React Native’s modules on demand.
jest.setTimeout(60_000);
jest.useFakeTimers({ advanceTimers: true });

test('the distance between dots is proportional to the time between their entries', async () => {
  const today = formatLocalDate(new Date());
  const entries = [20, 2, 0].map((daysAgo) =>
    buildWeight({ id: `weight-${daysAgo}`, date: shiftLocalDate(today, -daysAgo) }),
  );
  await weightTable.save(await openTestAccount(), entries);
  renderScreen(WeightScreen);

  const chart = await screen.findByTestId('weight-chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 242 } } });
  const positions = screen.UNSAFE_getAllByType(Circle).map((dot) => dot.props.cx);
  expect(positions).toEqual([6, 186, 206]);
});

test('a failed read is shown as an error, not as an empty log, and can be retried', async () => {
  const sql = await openTestAccount();
  jest.spyOn(sql, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  renderScreen(WeightScreen);

  expect(await screen.findByText('Your entries couldn’t be opened.')).toBeOnTheScreen();
  expect(screen.queryByText('No entries yet')).toBeNull();
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the typed weight', async () => {
  const sql = await openTestAccount();
  jest.spyOn(sql, 'runAsync').mockRejectedValue(new Error('database or disk is full'));
  renderScreen(WeightEntryScreen);

  fireEvent.changeText(screen.getByLabelText('Weight'), '70.5');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70.5');
});
