import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '@/components';
import { renderScreen } from './support/render';

test('the second half of a double tap does not press what has moved under the finger', async () => {
  const pressed: string[] = [];
  const names = ['Minjun', 'Seoyeon'];
  await renderScreen(
    <>
      {names.map((name) => (
        <Button key={name} accessibilityLabel={name} onPress={() => pressed.push(name)} />
      ))}
    </>,
  );
  const tap = (name: string, pageY: number, timestamp: number) =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 100, pageY, timestamp } });

  tap('Minjun', 200, 1000);
  tap('Seoyeon', 205, 1150);
  expect(pressed).toEqual(['Minjun']);
  tap('Seoyeon', 300, 1200);
  tap('Minjun', 300, 1700);
  expect(pressed).toEqual(['Minjun', 'Seoyeon', 'Minjun']);
});
