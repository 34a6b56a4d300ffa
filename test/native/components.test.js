import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { Figure } from '../../frontend/src/components/content/Figure.js';
import { EssayText } from '../../frontend/src/components/content/EssayText.js';
import { RichText } from '../../frontend/src/components/content/RichText.js';
import { FieldError } from '../../frontend/src/components/forms/FieldError.js';
import { Stepper } from '../../frontend/src/components/forms/Stepper.js';
import { OfflineBanner } from '../../frontend/src/components/navigation/OfflineBanner.js';
import { Screen } from '../../frontend/src/components/navigation/Screen.js';
import { TabBar } from '../../frontend/src/components/navigation/TabBar.js';
import { ContentScrollView } from '../../frontend/src/components/ui/ContentScrollView.js';
import { FONTS } from '../../frontend/src/styles/tokens.js';
import { listNativeFaults } from './support/nativeFaults.js';

describe('a figure label', () => {
  const svg = '<svg viewBox="0 0 100 50"><text x="5" y="20">x &lt; 3</text></svg>';
  const renderFigure = () => render(<Figure figure={{ svg, width: 100, height: 50 }} />);

  test('has its entities decoded', () => {
    expect(renderFigure().root.findByType('RNSVGTSpan').props.content).toBe('x < 3');
  });

  test('inherits the app font', () => {
    const { font } = renderFigure().root.findByType('RNSVGGroup').props;
    expect(font.fontFamily).toBe(FONTS.regular);
  });
});

describe('text with quotes and maths', () => {
  const text = 'So "x = 5" holds';
  const exactMatch = { normalizer: (value) => value };

  test('is typeset when it comes from the course', () => {
    render(<RichText text={text} />);
    expect(screen.getByText('So “x\u00a0=\u00a05” holds', exactMatch)).toBeOnTheScreen();
  });

  test('stays as typed when a user wrote it', () => {
    render(<EssayText essay={{ prompt: 'An argument.', body: text, wordCount: 5 }} />);
    expect(screen.getByText(text, exactMatch)).toBeOnTheScreen();
  });
});

test('large system text widens the columns of a table', () => {
  function measureColumn(fontScale) {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ fontScale });
    const { root } = render(<RichText text={'| Revenue |\n| --- |\n| 12 |'} />);
    Dimensions.get.mockRestore();
    return StyleSheet.flatten(root.findByProps({ role: 'columnheader' }).props.style).width;
  }
  expect(measureColumn(1.5)).toBeGreaterThan(measureColumn(1));
});

test('a screen that starts below the top of the window clears the keyboard', async () => {
  render(
    <SafeAreaFrameContext value={{ y: 100 }}>
      <Screen />
    </SafeAreaFrameContext>,
  );
  fireEvent(screen.root, 'layout', {
    persist() {},
    nativeEvent: { layout: { y: 0, height: 700 } },
  });

  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('the offline banner is a live region that Android can read', () => {
  expect(listNativeFaults(render(<OfflineBanner unsentAnswerCount={0} />).toJSON())).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('VoiceOver reads a tab as a button', () => {
    render(
      <TabBar tabs={[{ route: 'Today', label: 'Today', icon: 'today' }]} activeRoute="Today" />,
    );
    expect(screen.getByRole('button', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  test('VoiceOver reads the value of a stepper only when it changes', () => {
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
    render(<Stepper label="Target score" value={650} />);
    screen.rerender(<Stepper label="Target score" value={660} />);
    expect(announce.mock.calls).toEqual([['660', { queue: true }]]);
  });

  test('VoiceOver reads a field error', () => {
    render(<FieldError message="Enter your name." />);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter your name.',
      { queue: true },
    );
  });

  describe('when the keyboard shortens a scroll view to 300 points', () => {
    /** Returns the mock of `scrollTo`. The focused field is 100 points high. */
    function openKeyboard({ fieldTop }) {
      const ref = createRef();
      jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_content, onMeasure) => onMeasure(0, fieldTop, 320, 100),
      });
      render(<ContentScrollView ref={ref} />);
      ref.current.scrollTo.mockClear();
      fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
      return ref.current.scrollTo;
    }

    test('a covered field scrolls into view', () => {
      expect(openKeyboard({ fieldTop: 400 })).toHaveBeenCalledWith({ y: 216 });
    });

    test('a visible field stays where it is', () => {
      expect(openKeyboard({ fieldTop: 50 })).not.toHaveBeenCalled();
    });
  });
}
