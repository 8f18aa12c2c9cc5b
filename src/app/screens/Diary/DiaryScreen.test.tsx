import { fireEvent, screen } from '@testing-library/react-native';
import { openTestAccount, renderScreen } from '../../../testing/renderScreen';
import { DiaryScreen } from './DiaryScreen';

// The first render loads React Native’s modules on demand.
jest.setTimeout(60_000);
jest.useFakeTimers({ advanceTimers: true });

test('a failed read is shown as an error, not as an empty day, and can be retried', async () => {
  const sql = await openTestAccount();
  jest.spyOn(sql, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  renderScreen(DiaryScreen);

  expect(await screen.findByText('This day couldn’t be opened.')).toBeOnTheScreen();
  expect(screen.queryByText('No meals yet today')).toBeNull();
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
});
