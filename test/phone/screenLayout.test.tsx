import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ErrorNotice } from '../../src/components/feedback/ErrorNotice';
import { Screen } from '../../src/components/layout/Screen';
import { Sheet } from '../../src/components/layout/Sheet';
import { Text } from '../../src/components/text/Text';
import '../../src/locales/i18n';
import { setWindowDimensions } from '../support/setWindowDimensions';

const insets = { top: 59, bottom: 34, left: 0, right: 0 };
const footer = <View testID="footer" />;

function renderWithInsets(content: ReactNode) {
  render(<SafeAreaInsetsContext value={insets}>{content}</SafeAreaInsetsContext>);
}

const getScrollProps = () => screen.UNSAFE_getByType(ScrollView).props;
const getFooterContainer = () => screen.root.find((node) => node.props.onLayout !== undefined);

const queryScrollingFooter = () =>
  within(screen.UNSAFE_getByType(ScrollView)).queryByTestId('footer');

beforeEach(() => setWindowDimensions({ width: 320, height: 568, fontScale: 1 }));

it('starts below the status bar', () => {
  renderWithInsets(<Screen />);

  expect(screen.root).toHaveStyle({ paddingTop: insets.top });
});

it('scrolls its last item clear of the home indicator', () => {
  renderWithInsets(<Screen />);

  expect(getScrollProps().contentContainerStyle.paddingBottom).toBeGreaterThan(insets.bottom);
});

it('keeps the footer above the home indicator', () => {
  renderWithInsets(<Screen footer={footer} />);

  expect(getFooterContainer().props.style.paddingBottom).toBeGreaterThan(insets.bottom);
});

it("keeps a sheet's content above the home indicator", () => {
  renderWithInsets(<Sheet isVisible title="Title" onClose={jest.fn()} />);

  const content = screen.root.find((node) => node.props.style?.paddingBottom !== undefined);
  expect(content.props.style.paddingBottom).toBeGreaterThan(insets.bottom);
});

it('leaves the bottom inset to the tab bar inside a tab', () => {
  renderWithInsets(
    <BottomTabBarHeightContext value={92}>
      <Screen footer={footer} />
    </BottomTabBarHeightContext>,
  );

  expect(getFooterContainer().props.style.paddingBottom).toBeLessThan(insets.bottom);
});

it('scrolls a focused field above the footer that rides on the keyboard', () => {
  renderWithInsets(<Screen footer={footer} />);

  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 110 } } });

  expect(getScrollProps().bottomOffset).toBeGreaterThan(110);
});

it('keeps the footer out of the scrolling content at the default text size', () => {
  renderWithInsets(<Screen footer={footer} />);

  expect(screen.getByTestId('footer')).toBeOnTheScreen();
  expect(queryScrollingFooter()).toBeNull();
});

it('scrolls the footer with the content at 200% text on a small phone', () => {
  setWindowDimensions({ fontScale: 2 });

  renderWithInsets(<Screen footer={footer} />);

  expect(queryScrollingFooter()).toBeOnTheScreen();
});

it('keeps a pinned footer out of the scrolling content at 200% text', () => {
  setWindowDimensions({ fontScale: 2 });

  renderWithInsets(<Screen isFooterPinned footer={footer} />);

  expect(screen.getByTestId('footer')).toBeOnTheScreen();
  expect(queryScrollingFooter()).toBeNull();
});

it('scrolls to the footer when an error appears in it at 200% text', () => {
  setWindowDimensions({ fontScale: 2 });
  renderWithInsets(
    <Screen footer={<ErrorNotice error={new Error('Request failed')} title="Not saved" />} />,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const inlineFooter = scrollView.find((node) => node.props.style?.marginTop === 'auto');
  fireEvent(inlineFooter, 'layout', { nativeEvent: { layout: { y: 900 } } });

  fireEvent(screen.getByText('Not saved'), 'layout');

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 900, animated: false });
});

it('lets a price in the footer grow to 200%', () => {
  renderWithInsets(<Screen footer={<Text variant="price">£1,234.50</Text>} />);

  expect(screen.getByText('£1,234.50')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('lets a hardware keyboard focus content that has no control', () => {
  renderWithInsets(<Screen />);

  expect(getScrollProps().tabIndex).toBe(0);
});
