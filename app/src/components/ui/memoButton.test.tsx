import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoButton } from './memoButton';

const draw = jest.fn(({ label, onPress }) => <Text onPress={onPress}>{label}</Text>);
const Link = memoButton((props) => draw(props));

beforeEach(() => draw.mockClear());

it('is not drawn again for a new onPress', async () => {
  await render(<Link label="Save" onPress={jest.fn()} />);
  await screen.rerender(<Link label="Save" onPress={jest.fn()} />);

  expect(draw).toHaveBeenCalledTimes(1);
});

it('calls the latest onPress', async () => {
  const latest = jest.fn();
  await render(<Link label="Save" onPress={jest.fn()} />);
  await screen.rerender(<Link label="Save" onPress={latest} />);

  await fireEvent.press(screen.getByText('Save'));

  expect(latest).toHaveBeenCalledTimes(1);
});
