import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { NativeRoot } from '../native-root.component';

function FailingComponent(): never {
  throw new Error('No route from 28.13521');
}

it('mounts the app before any window has been measured', () => {
  render(<Text>App</Text>, { wrapper: NativeRoot });

  expect(screen.getByText('App')).toBeOnTheScreen();
});

it('redacts a render error that no boundary of the app catches', () => {
  jest.spyOn(console, 'error').mockImplementation();

  expect(() => render(<FailingComponent />, { wrapper: NativeRoot })).toThrow(
    'No route from [coordinate]',
  );
});
