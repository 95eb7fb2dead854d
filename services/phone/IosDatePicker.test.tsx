import { fireEvent, render, screen } from '@testing-library/react-native';
import IosDatePicker from './IosDatePicker';

jest.mock('../../components/Sheet', () => 'Sheet');

const props = {
  label: 'Production date',
  day: '2026-03-10',
  maximumDay: '2026-03-12',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function changeDate(date: Date) {
  fireEvent(screen.getByTestId('calendar'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<IosDatePicker {...props} />);
});

test('limits the calendar to the end of the maximum local day', () => {
  expect(screen.getByTestId('calendar').props.maximumDate).toBe(
    new Date('2026-03-12T23:59:59.999').getTime(),
  );
});

test('Done returns the initial day when nothing changed', () => {
  pressButton('Done');
  expect(props.onSelect).toHaveBeenCalledWith('2026-03-10');
});

test.each(['00:00', '23:59'])('Done returns the local day at %s', time => {
  changeDate(new Date(`2026-03-05T${time}`));
  pressButton('Done');
  expect(props.onSelect).toHaveBeenCalledWith('2026-03-05');
});

test('Cancel discards a changed day', () => {
  changeDate(new Date(2026, 2, 5));
  pressButton('Cancel');
  expect(props.onSelect).not.toHaveBeenCalled();
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
