import { act, render, screen } from '@testing-library/react-native';
import { Toast } from 'toastify-react-native';
import { ToastHost } from './ToastHost';

it('leaves no timer running when it unmounts with a toast showing', () => {
  render(<ToastHost />);
  act(() => Toast.success('Saved'));
  act(() => jest.advanceTimersByTime(1000));

  screen.unmount();

  jest.advanceTimersByTime(100);
  expect(jest.getTimerCount()).toBe(0);
});
