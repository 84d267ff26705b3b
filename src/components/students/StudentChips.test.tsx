import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { leo, mia } from '../../../test/fixtures/students';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import '../../locales/i18n';
import { StudentChips } from './StudentChips';

it('scrolls the selected chip to the centre when it is off screen', () => {
  setWindowDimensions({ width: 320 });
  render(<StudentChips students={[mia, leo]} selectedId={leo.id} onSelect={jest.fn()} />);

  fireEvent(screen.getByRole('radio', { name: 'Leo' }), 'layout', {
    nativeEvent: { layout: { x: 400, width: 100 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 290 }));
});
